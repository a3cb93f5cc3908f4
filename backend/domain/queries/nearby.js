const searchToken = ['searchTokens', 'array-contains'];
const purpose = ['purpose', '=='];

function defineGeohashQuery(collection, optionalWhere) {
  return {
    collection,
    where: {
      isListed: ['isListed', '=='],
      minGeohash: ['geohash', '>='],
      maxGeohash: ['geohash', '<='],
    },
    optionalWhere,
    orderBy: [['geohash', 'asc']],
  };
}

export const listedPaymentPointsQuery = defineGeohashQuery('paymentPoints', {
  category: ['category', '=='],
  searchToken,
});

export const listedIdentificationPointsQuery = defineGeohashQuery('identificationPoints', {
  purpose,
  searchToken,
});

// Firestore allows one array-contains filter in a query, so this one takes no searchToken.
export const serviceLevelPointsQuery = defineGeohashQuery('identificationPoints', {
  purpose,
  serviceLevel: ['serviceLevels', 'array-contains'],
});
