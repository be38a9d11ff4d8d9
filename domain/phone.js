import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const COUNTRY = 'TR';
// Call centres (444 0 123) and services (112) are dialled with no area code.
const CALL_CENTRE = /^(?:\+90|0)?(444\d{4})$/;
const SERVICE_NUMBER = /^1\d\d$/;
const MIN_DIGIT_COUNT = 7;
const LOCAL_NUMBER = /^[2-9]\d{6}$/;
const DIGIT_SEQUENCE = /\+?\d[\d\s().+/–—-]*/;

function parseDigits(digits, areaCode) {
  if (digits.length < MIN_DIGIT_COUNT) {
    return null;
  }
  const callCentre = CALL_CENTRE.exec(digits);
  if (callCentre) {
    return callCentre[1];
  }
  const fullNumber =
    areaCode && LOCAL_NUMBER.test(digits) ? areaCode + digits : digits;
  const number = parsePhoneNumberFromString(fullNumber, COUNTRY);
  return number?.isValid() ? number.number : null;
}

/**
 * Returns the first phone number in `text`, in E.164 if it has that form, or
 * null. A dash or space can separate digit groups or two numbers, so the
 * shortest valid sequence of groups is used.
 */
export function normalizePhone(text, areaCode) {
  const groups = DIGIT_SEQUENCE.exec(text)?.[0].match(/\+?\d+/g) ?? [];
  if (SERVICE_NUMBER.test(groups.join(''))) {
    return groups.join('');
  }
  for (let count = 1; count <= groups.length; count += 1) {
    const remainingDigits = groups.slice(count).join('');
    const number = parseDigits(groups.slice(0, count).join(''), areaCode);
    // Seven digits followed by three are one ten-digit number.
    const isTruncated =
      remainingDigits.length === 3 &&
      LOCAL_NUMBER.test(groups.slice(0, count).join(''));
    if (number && !isTruncated) {
      return number;
    }
  }
  return null;
}

export function formatPhone(phone) {
  if (!phone.startsWith('+')) {
    return phone.replace(/^444(\d)/, '444 $1 ');
  }
  const number = parsePhoneNumberFromString(phone);
  if (!number) {
    return phone;
  }
  return number.country === COUNTRY
    ? number.formatNational().replace(/[()]/g, '')
    : number.formatInternational();
}
