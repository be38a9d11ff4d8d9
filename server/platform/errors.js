/** A failure that the person at the command line can mend; it needs no stack. */
export class PlainError extends Error {}

/** Ends a command: one line for a `PlainError`, the whole error otherwise. */
export function exitWith(error) {
  console.error(error instanceof PlainError ? error.message : error);
  process.exit(1);
}

export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

/** `fields` maps a field to a code that the app translates. */
export const invalid = (fields, details) =>
  new ApiError(
    422,
    'invalid',
    `Not accepted: ${Object.entries(fields)
      .map(([field, code]) => `${field} (${code})`)
      .join(', ')}.`,
    { fields, ...details },
  );

export const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'Sign in to do this.');

export const forbidden = () =>
  new ApiError(403, 'forbidden', 'This account may not do this.');

export const notFound = () =>
  new ApiError(404, 'not_found', 'There is no such thing here.');

/** The record, or a 404 if there is none. */
export function found(record) {
  if (!record) {
    throw notFound();
  }
  return record;
}

export const tooManyRequests = () =>
  new ApiError(429, 'too_many_requests', 'Too many requests. Try again later.');

/**
 * For `.catch()`: turns the breach of a named constraint into a 422 with the
 * given fields, and passes any other error on.
 */
export const refuseOn = fieldsByConstraint => error => {
  const fields = fieldsByConstraint[error.constraint];
  throw fields ? invalid(fields) : error;
};

// Socket errors; PostgreSQL's connection, resource and shutdown classes; and
// the failures that pg reports with no code.
const OUTAGE_CODE = /^(E[A-Z]+|EAI_AGAIN|(08|53|57)\w{3})$/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded|timeout expired|Client .* not queryable)/;

function asApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', error.message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) {
    return new ApiError(503, 'unavailable', 'The database cannot be reached.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side.');
}

export function sendError(error, request, reply) {
  const { status, code, message, details } = asApiError(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, code);
  }
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message, ...details } });
}
