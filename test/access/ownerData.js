/** Returns the ids and names that only the owner, or someone whom they deal with, should meet. */
function listOwnerMarkers(resources) {
  const { owner, customer, colleague, pupil } = resources;
  return [
    ...[owner, customer, colleague].flatMap(({ uid, phone, fullName }) => [uid, phone, fullName]),
    pupil.fullName,
    pupil.card.uid,
    owner.walletId,
    owner.point.id,
    resources.card.uid,
    resources.cardWalletId,
    resources.orderId,
    resources.classroom.id,
    resources.classroom.name,
    resources.parkingLot.id,
    resources.bankAccount.bankAccountId,
    resources.bankAccount.accountNumber,
  ];
}

/** Returns the owner's ids and names that occur anywhere in `value`. */
export function findOwnerData(resources, value) {
  const text = JSON.stringify(value);
  return listOwnerMarkers(resources).filter((marker) => text.includes(marker));
}
