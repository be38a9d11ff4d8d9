import { normalizeWebsite } from '../links.js';
import { normalizePhone } from '../phone.js';
import { line, normalized, orNull, text } from './fields.js';

/** The rules of a place's typed fields, for forms and imported files alike. */
export const createPlaceTextEntries = phoneCode => ({
  name: line(80, 1),
  description: text(5000),
  address: line(300),
  landmark: orNull(line(200)),
  phone: orNull(
    normalized(100, input => normalizePhone(input, phoneCode), 'bad_phone'),
  ),
  website: orNull(normalized(300, normalizeWebsite, 'bad_website')),
});
