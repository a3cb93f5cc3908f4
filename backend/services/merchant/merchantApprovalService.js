/** Linking the card anew opens another wallet, which voids the card's approvals. */
function getApprovalPath(card, merchantId) {
  return `merchantApprovals/${card.id}_${card.linkedAccount}_${merchantId}`;
}

export async function isMerchantApproved({ user }, reader, card) {
  return (await reader.get(getApprovalPath(card, user.id))) !== null;
}

/** The holder knows the merchant by `point`, where they last approved a payment. */
export function recordMerchantApproval({ clock }, transaction, { card, merchantId, point }) {
  transaction.set(getApprovalPath(card, merchantId), {
    holderId: card.ownerId,
    cardId: card.id,
    walletId: card.linkedAccount,
    point,
    approvedAt: clock.now(),
  });
}

/** Takes no proof, since it only narrows what a card can do. A repeat changes nothing. */
export function revokeMerchantApproval({ store, user }, { approvalId }) {
  return store.runTransaction(async (transaction) => {
    const approval = await transaction.get(`merchantApprovals/${approvalId}`);
    if (approval?.holderId === user.id) transaction.delete(approval.path);
  });
}
