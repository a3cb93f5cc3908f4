import { createDeviceKey } from '../../../dev/client/createAccountClient.js';
import {
  ALLOWED,
  OWN_DATA,
  PHONE_PROOFS,
  allowOwner,
  expectOfEveryone,
  requireVerifiedPhone,
} from './expectations.js';

const { publicKey } = createDeviceKey();
const device = { name: 'Pixel 10', publicKey };
const newPin = '739184';
const getWalletInput = ({ owner }) => ({ walletId: owner.walletId });

export const accountRows = [
  {
    name: 'requestCode',
    input: () => ({ phone: '0912 000 222', language: 'vi' }),
    rateLimits: ['smsPerAddress', 'smsPerPhone', 'smsPerPhoneDaily', 'smsOverall'],
    expected: expectOfEveryone(OWN_DATA),
  },
  {
    name: 'verifyCode',
    input: ({ owner, oneTimeCode }) => ({ phone: owner.phone, code: oneTimeCode }),
    expected: expectOfEveryone(ALLOWED),
  },
  {
    name: 'registerAccount',
    input: () => ({ fullName: 'Lý Gia Hân', pin: newPin, language: 'vi', device }),
    expected: requireVerifiedPhone({ newPhone: OWN_DATA, verifiedPhone: 'alreadyRegistered' }),
  },
  {
    name: 'registerDevice',
    input: ({ owner }) => ({ pin: owner.pin, device }),
    expected: requireVerifiedPhone(),
  },
  {
    name: 'registerDevice',
    variant: 'with a wrong PIN',
    input: () => ({ pin: newPin, device }),
    expected: requireVerifiedPhone({ verifiedPhone: 'wrongPin' }),
  },
  { name: 'renewSession', expected: allowOwner(OWN_DATA) },

  {
    name: 'changePin',
    proofs: PHONE_PROOFS,
    input: () => ({ newPin, salt: 'ab'.repeat(16) }),
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'setDeviceKey',
    proofs: ['pin'],
    proof: ({ owner }) => ({ method: 'pin', pin: owner.pin }),
    input: () => ({ publicKey }),
    expected: allowOwner('wrongPin'),
  },
  { name: 'removeDeviceKey', expected: allowOwner(OWN_DATA) },
  {
    name: 'revokeDevice',
    proofs: PHONE_PROOFS,
    input: ({ otherDeviceId }) => ({ deviceId: otherDeviceId }),
    expected: allowOwner(OWN_DATA),
  },
  { name: 'signOutDevice', expected: allowOwner(OWN_DATA) },
  { name: 'freezeWallet', input: getWalletInput, expected: allowOwner('walletNotOwned') },
  {
    name: 'unfreezeWallet',
    proofs: PHONE_PROOFS,
    input: getWalletInput,
    expected: allowOwner('walletNotOwned'),
  },

  { name: 'getPinReset', expected: requireVerifiedPhone() },
  { name: 'requestPinReset', expected: requireVerifiedPhone() },
  { name: 'completePinReset', input: () => ({ newPin }), expected: requireVerifiedPhone() },
  { name: 'getPinResetOnDevice', expected: allowOwner(OWN_DATA) },
  {
    name: 'requestPinResetOnDevice',
    input: ({ oneTimeCode }) => ({ code: oneTimeCode }),
    expected: allowOwner('codeExpired'),
  },
  {
    name: 'completePinResetOnDevice',
    input: ({ oneTimeCode }) => ({ code: oneTimeCode, newPin }),
    expected: allowOwner('codeExpired'),
  },
  { name: 'cancelPinReset', expected: allowOwner(OWN_DATA) },

  { name: 'listDeletionBlockers', expected: allowOwner(OWN_DATA) },
  { name: 'requestDeletion', proofs: PHONE_PROOFS, expected: allowOwner(OWN_DATA) },
  { name: 'cancelDeletion', expected: allowOwner(OWN_DATA) },
];
