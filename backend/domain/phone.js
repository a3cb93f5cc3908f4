import parsePhoneNumber from 'libphonenumber-js/mobile';

/** Returns a Vietnamese mobile number as E.164, however it was typed, or null for anything else. */
export function normalizePhone(text) {
  const phoneNumber = parsePhoneNumber(text, 'VN');
  return phoneNumber?.country === 'VN' && phoneNumber.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as people in Vietnam write it. */
export function formatPhone(phone) {
  return parsePhoneNumber(phone).formatNational();
}
