const assignToRoutes = (routeNames, params) =>
  Object.fromEntries(routeNames.map((name) => [name, params]));

async function createPayerParams(backend, { accounts, points, identificationPoints, cards }) {
  const { payer } = accounts;
  const { clinicDesk, classroom } = identificationPoints;
  const target = { type: 'code', payload: points.cafe.staticQr };
  const answer = await payer.pay({ walletId: payer.walletId, target, amount: 50_000 });
  const { linkedAccount: walletId } = await backend.store.get(`cards/${cards.linked.uid}`);
  // CardCode leaves at once for the payer's own card.
  const { last4, printedQr } = await backend.store.get(`cards/${cards.friend.uid}`);
  return {
    ...assignToRoutes(['CardLimits', 'MoveMoney'], { walletId }),
    ApprovedMerchants: { cardId: cards.linked.uid, walletId },
    CardCode: { payload: printedQr },
    CardFace: { last4, printedQr },
    CheckInResult: { answer: await classroom.checkIn(payer), pointName: classroom.name },
    ConfirmCheckIn: { payload: await clinicDesk.getPosterCode() },
    ConfirmPayment: { target },
    EnrollBiometric: { modality: 'face', cards: [] },
    FundingResult: answer.result,
    NearbyPoint: { kind: 'identification', pointId: clinicDesk.id, origin: points.cafe },
    PaymentResult: { answer },
    TransactionDetail: { transactionId: answer.result.transaction.id },
  };
}

async function createMerchantParams(backend, { accounts: { merchant }, points }, { payload }) {
  const pointId = points.cafe.id;
  const order = await merchant.call('createOrder', { pointId, amount: 30_000 });
  const [sale] = await backend.listTransactions(merchant.uid, { pointId, type: 'receive' });
  return {
    ...assignToRoutes(
      [
        'NewOrder',
        'Orders',
        'PaymentPointForm',
        'PaymentPointPoster',
        'PaymentPointStatement',
        'Till',
      ],
      { pointId },
    ),
    ...assignToRoutes(['Order', 'ScanPrintedCard'], { orderId: order.id }),
    ChargePrintedCard: { payload },
    MyPoints: {},
    Refund: { transactionId: sale.id },
  };
}

async function createAdminParams({ identificationPoints: { classroom } }) {
  const pointId = classroom.id;
  const [member] = await classroom.listMembers();
  return {
    ...assignToRoutes(
      [
        'AssignCards',
        'CardReader',
        'CheckInPoster',
        'IdentificationPoint',
        'IdentificationPointForm',
        'ImportRoster',
        'PointAdmins',
      ],
      { pointId },
    ),
    ...assignToRoutes(['Member', 'MemberForm'], { pointId, memberId: member.id }),
    IdentificationPoints: {},
  };
}

/** Returns each role's token, and the params of the routes that need params or that role. */
export async function createRouteCases(backend, neighbourhood) {
  const { accounts, identificationPoints } = neighbourhood;
  // Unlike a rotating code, a poster stays valid for the whole run.
  await identificationPoints.clinicDesk.update({ acceptsPoster: true });
  const payerParams = await createPayerParams(backend, neighbourhood);
  const paramsByRole = {
    payer: payerParams,
    merchant: await createMerchantParams(backend, neighbourhood, payerParams.CardCode),
    admin: await createAdminParams(neighbourhood),
    issuer: { IssueCards: {} },
  };

  const { phone } = accounts.friend;
  const { uid, token: claims } = await backend.verifyPhone(phone);
  const tokenByRole = { verifiedPhone: await backend.context.auth.createCustomToken(uid, claims) };
  for (const role of Object.keys(paramsByRole)) {
    tokenByRole[role] = (await accounts[role].call('renewSession')).token;
  }
  return { tokenByRole, paramsByRole, signInParams: { phone, resendAt: Date.now() } };
}
