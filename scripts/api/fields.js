import { IMAGE_PATH } from '@civar/domain/images';
import { unwrapNullable } from './routes.js';

const FORMAT_NAMES = { 'date-time': 'timestamp', time: 'HH:MM' };

const formatCode = value => `\`${value}\``;

function describeType({ enum: options, format, pattern, type, items }) {
  if (options) {
    return options.map(formatCode).join(', ');
  }
  if (items) {
    return `array of ${describeType(items)}`;
  }
  if (pattern === IMAGE_PATH.source) {
    return 'image path';
  }
  if (pattern && type === 'string') {
    return `string matching ${formatCode(pattern)}`;
  }
  return FORMAT_NAMES[format] ?? format ?? type;
}

function describeRange(min, max, unit) {
  if (max === undefined) {
    return null;
  }
  const prefix = min ? `${min} to ` : 'up to ';
  return `${min === max ? '' : prefix}${max} ${unit}`.trim();
}

const describeValue = schema =>
  [
    describeType(schema),
    describeRange(schema.minLength, schema.maxLength, 'characters'),
    describeRange(schema.minItems, schema.maxItems, 'items'),
    describeRange(schema.minimum, schema.maximum, ''),
    schema.isNullable && 'nullable',
    typeof schema.default === 'string' &&
      `default ${formatCode(schema.default)}`,
  ]
    .filter(Boolean)
    .join('; ');

/** Returns one table row for each field of an object schema, at any depth. */
const listFieldRows = ({ properties = {}, required = [] }, prefix = '') =>
  Object.entries(properties).flatMap(([key, fieldSchema]) => {
    const schema = unwrapNullable(fieldSchema);
    const path = prefix + key;
    const row = [formatCode(path), required.includes(key) ? 'yes' : ''];
    if (key === 'hours') {
      return [[...row, '[opening hours](#conventions); nullable']];
    }
    const nestedRows = schema.items
      ? listFieldRows(schema.items, `${path}[].`)
      : listFieldRows(schema, `${path}.`);
    return [[...row, describeValue(schema)], ...nestedRows];
  });

/** Renders a JSON schema as a Markdown table, or '' if it has no fields. */
export function renderFieldTable(heading, schema = {}) {
  const rows = listFieldRows(unwrapNullable(schema));
  if (rows.length === 0) {
    return '';
  }
  return [[heading, 'Required', 'Value'], ['-', '-', '-'], ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}
