import * as v from 'valibot';

/** The code of an issue whose rule names none; a limit follows the colon. */
function getIssueCode({ type, input, requirement }) {
  if (input === undefined || input === null || input === '') {
    return 'required';
  }
  const code = {
    min_length: Array.isArray(input) ? 'too_few' : 'too_short',
    max_length: Array.isArray(input) ? 'too_many' : 'too_long',
    min_value: 'too_small',
    max_value: 'too_big',
  }[type];
  return code ? `${code}:${requirement}` : 'invalid';
}

/** Forms and routes both parse with this, so they give the same codes. */
export const PARSE_CONFIG = { message: getIssueCode, abortPipeEarly: true };

/** Gives `{value}`, or `{fields}` mapping each wrong field to its code. */
export function validate(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, PARSE_CONFIG);
  if (success) {
    return { value: output };
  }
  const fields = {};
  for (const issue of issues) {
    fields[issue.path?.[0].key ?? 'body'] ??= issue.message;
  }
  return { fields };
}
