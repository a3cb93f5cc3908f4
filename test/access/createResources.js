import { randomUUID } from 'node:crypto';
import * as scopes from '@tich/domain/card/tapScopes';
import { heldPaymentRequestsQuery, merchantApprovalsQuery } from '@tich/domain/queries/merchant';
import { DAY_MS, MINUTE_MS } from '@tich/domain/time';
import { queueLinkRevocation } from '../../backend/services/banking/bankAccountService.js';
import { routeCredit } from '../../backend/services/banking/bankPostings.js';
import { approvePinReset } from '../../backend/services/profile/pinResetService.js';
import { createCardClient } from '../../dev/client/createCardClient.js';
import { TEST_POINT } from '../../dev/client/createTestFactories.js';
import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { OUTSIDE_CODES } from '../../dev/samples/outsideCodes.js';
import { registerOtherDevice } from '../support/registerOtherDevice.js';
import { approveMerchant, createCardHolder } from '../support/tillFixtures.js';

const UNLINKED_ACCOUNT = { bankBin: '970436', accountNumber: '1029384756473' };

/** Returns a merchant's `createOrder`, and the `merchant`, as `approveMerchant` takes them. */
function openShop(merchant) {
  const createOrder = (fields) =>
    merchant.call('createOrder', { pointId: merchant.point.id, ...fields });
  return { merchant, createOrder };
}

/** This moves the clock, so it comes before whatever expires. */
async function createAccountResources(backend, { owner }) {
  const { clock } = backend;
  await backend.call('requestPinReset', {}, await backend.verifyPhone(owner.phone));
  await approvePinReset(backend.context, owner.uid);
  clock.advance(DAY_MS + MINUTE_MS);
  const { deviceId: otherDeviceId } = await registerOtherDevice(backend, owner);
  await owner.sendRequest('requestDeletion', {}, { authProof: { method: 'pin', pin: '000001' } });
  const phoneAuth = await backend.verifyPhone(owner.phone);
  await backend.call('requestCode', { phone: owner.phone, language: 'vi' });
  return {
    otherDeviceId,
    phoneAuth,
    newPhoneAuth: await backend.verifyPhone('+84912000111'),
    oneTimeCode: await backend.readLatestCode(owner.phone),
  };
}

async function createCardResources(backend, { owner, stranger }) {
  const { card, walletId: cardWalletId } = await backend.linkCard(owner);
  await backend.fundWallet(cardWalletId, 500_000);
  await backend.enroll(owner);
  await backend.enroll(owner, { card });
  const pendingParams = await backend.createEnrollmentParams({ card });
  const { result: enrollment } = await owner.sendRequest('enrollBiometric', pendingParams);
  const writeReceipt = await backend.writeTemplate(owner, card, enrollment);
  const spareCard = await createCardClient(backend, { issuer: owner }).issueCard();
  await owner.call('personaliseCard', { nfcUid: '04000000000001' });
  const readLinkTap = async (account) =>
    (await backend.readTap(account, spareCard, scopes.LINK_SCOPE)).tap;
  return {
    card,
    cardWalletId,
    spareCard,
    enrollment,
    printedQr: (await backend.getCardDocument(card)).printedQr,
    writeReceipt,
    writeResponse: (await backend.store.get(`cardWrites/${writeReceipt.writeId}`)).cardResponse,
    enrollmentParams: await backend.createEnrollmentParams({ card }),
    linkTap: await readLinkTap(owner),
    strangerLinkTap: await readLinkTap(stranger),
    ownPhoneProof: await backend.createCardProof(owner, card, scopes.OWN_PHONE_SCOPE),
  };
}

async function createBankResources(backend, { owner }) {
  const { bank, context } = backend;
  const { walletId } = await backend.linkCard(owner);
  const credit = await bank.sendIncomingTransfer({ accountNumber: walletId, amount: 100_000 });
  const target = { type: 'code', payload: OUTSIDE_CODES.person };
  await owner.pay({ walletId, target, amount: 80_000 });
  await bank.reverseTransfer({ reference: credit.creditId });
  await backend.runJob('settleBankTransfers');
  await context.store.writeBatch((writer) => {
    queueLinkRevocation(context, writer, 'link1');
    routeCredit(context, writer, { transfer: { id: 'transfer1', ownerId: owner.uid }, amount: 1 });
  });
  const { linkRequestId } = await owner.call('requestBankLink', UNLINKED_ACCOUNT);
  const foreignTarget = { type: 'code', payload: OUTSIDE_CODES.promptpay };
  return {
    bankAccount: await linkBankAccount(bank, owner),
    spareBankAccount: await linkBankAccount(bank, owner),
    unlinkedAccount: UNLINKED_ACCOUNT,
    linkConfirmation: { linkRequestId, code: bank.getAccount(UNLINKED_ACCOUNT).link.code },
    foreignPayee: await owner.call('resolvePayee', { target: foreignTarget }),
  };
}

/** The customer has approved both shops, and the other merchant has asked the owner to pay. */
async function createMerchantResources(backend, { owner, merchant, printedQr }) {
  const customer = await createCardHolder(backend, { modality: 'face' });
  const [shop, otherShop] = [owner, merchant].map(openShop);
  await approveMerchant(shop, customer);
  await approveMerchant(otherShop, customer);
  const listHeld = (query) => backend.store.query(query, { holderId: owner.uid }, { limit: 1 });
  const listPaymentRequests = () => listHeld(heldPaymentRequestsQuery);
  await approveMerchant(otherShop, { ...owner, printedQr, listPaymentRequests });
  const [receipt] = await backend.listTransactions(owner.uid, { pointId: owner.point.id });
  const { id: orderId } = await shop.createOrder({ amount: 20_000 });
  const { id: otherOrderId } = await otherShop.createOrder({ amount: 20_000 });
  await merchant.call('startCardPayment', { orderId: otherOrderId, payload: printedQr });
  const createTillProof = (account) =>
    backend.createCardProof(account, customer.card, scopes.createTillScope(orderId));
  const { id: archivedPointId } = await owner.call('createPaymentPoint', TEST_POINT);
  await owner.call('setPaymentPointStatus', { pointId: archivedPointId, status: 'archived' });
  const clientRequestId = randomUUID();
  const payment = { walletId: owner.walletId, target: merchant.target, amount: 10_000 };
  await owner.pay(payment, { clientRequestId });
  return {
    customer,
    orderId,
    archivedPointId,
    clientRequestId,
    receiptId: receipt.id,
    approvalId: (await listHeld(merchantApprovalsQuery))[0].id,
    paymentRequestId: (await backend.store.get(`orders/${otherOrderId}`)).paymentRequest.id,
    tillProof: await createTillProof(owner),
    otherTillProof: await createTillProof(merchant),
  };
}

async function createIdentificationResources(backend, { owner, customer, pointAdmin, spareCard }) {
  const createPublicPoint = (fields) =>
    backend.createPoint({ admin: owner, isMembersOnly: false, ...fields });
  const classroom = await backend.createPoint({ admin: owner, name: 'Lớp 12C4' });
  const parkingLot = await createPublicPoint({ purpose: 'parking', capacity: 10 });
  const serviceDesk = await createPublicPoint({ purpose: 'service' });
  const colleague = await backend.registerAccount({ fullName: 'Bùi Hải Yến' });
  await classroom.call('addPointAdmin', { phone: colleague.phone });
  for (const person of [owner, customer]) await classroom.addMember(person);
  for (const point of [parkingLot, serviceDesk]) await point.checkIn(customer);
  const otherPoint = await createPublicPoint({ admin: pointAdmin });
  await backend.enroll(customer);
  const pupil = await backend.createPupil(classroom);
  return {
    classroom,
    parkingLot,
    colleague,
    pupil,
    ownCheckInId: (await otherPoint.checkIn(owner)).result.checkIn.id,
    liveCode: await classroom.getLiveCode(),
    checkInParams: await classroom.createCheckInParams(owner),
    readerTap: await backend.readReaderTap(classroom, pupil.card),
    printedCodeProof: await backend.createServerProof({ cardCode: customer.printedQr }),
    assignTap: (await backend.readTap(owner, spareCard, scopes.createAssignScope(classroom.id)))
      .tap,
  };
}

/** Returns `accounts`, with a resource of their `owner` for every function to act on. */
export async function createResources(backend, accounts) {
  const resources = { ...accounts };
  for (const createGroup of [
    createAccountResources,
    createCardResources,
    createBankResources,
    createMerchantResources,
    createIdentificationResources,
  ]) {
    Object.assign(resources, await createGroup(backend, resources));
  }
  return resources;
}
