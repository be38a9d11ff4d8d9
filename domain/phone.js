import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const COUNTRY = 'TR';
// Call centres (444 0 123) and services (112) are dialled with no area code.
const CALL_CENTRE = /^(?:\+90|0)?(444\d{4})$/;
const SERVICE = /^1\d\d$/;
const FEWEST_DIGITS = 7;
const LOCAL = /^[2-9]\d{6}$/;
const RUN_OF_DIGITS = /\+?\d[\d\s().+/–—-]*/;

function readDigits(digits, areaCode) {
  if (digits.length < FEWEST_DIGITS) {
    return null;
  }
  const callCentre = CALL_CENTRE.exec(digits);
  if (callCentre) {
    return callCentre[1];
  }
  const whole = areaCode && LOCAL.test(digits) ? areaCode + digits : digits;
  const number = parsePhoneNumberFromString(whole, COUNTRY);
  return number?.isValid() ? number.number : null;
}

/**
 * The first phone number in `text`, in E.164 where it has such a form, or null.
 * A dash or a space may part one number's groups or two numbers, so groups are
 * taken only until they make a number.
 */
export function normalizePhone(text, areaCode) {
  const groups = RUN_OF_DIGITS.exec(text)?.[0].match(/\+?\d+/g) ?? [];
  if (SERVICE.test(groups.join(''))) {
    return groups.join('');
  }
  for (let count = 1; count <= groups.length; count += 1) {
    const leftOver = groups.slice(count).join('');
    const number = readDigits(groups.slice(0, count).join(''), areaCode);
    // Seven digits followed by three are one ten-digit number.
    const cutShort =
      leftOver.length === 3 && LOCAL.test(groups.slice(0, count).join(''));
    if (number && !cutShort) {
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
