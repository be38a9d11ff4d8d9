/** An error that the operator can fix. It is printed without a stack trace. */
export class CommandError extends Error {}

/**
 * Prints `error` (only the message of a `CommandError`) and exits with code 1.
 */
export function exitWithError(error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}

export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

/** `fields` maps each invalid field to an error code that the app translates. */
export const createValidationError = (fields, details) =>
  new ApiError(
    422,
    'invalid',
    `Invalid fields: ${Object.entries(fields)
      .map(([field, code]) => `${field} (${code})`)
      .join(', ')}.`,
    { fields, ...details },
  );

export const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'A valid access token is required.');

export const createForbiddenError = () =>
  new ApiError(
    403,
    'forbidden',
    'The account lacks permission for this request.',
  );

export const createNotFoundError = () =>
  new ApiError(404, 'not_found', 'Resource not found.');

/** Returns `record`, or throws a 404 if it is undefined. */
export function requireFound(record) {
  if (!record) {
    throw createNotFoundError();
  }
  return record;
}

export const createRateLimitError = () =>
  new ApiError(429, 'too_many_requests', 'Too many requests. Try again later.');

/**
 * Returns a `.catch()` handler that converts a violation of a constraint in
 * `fieldsByConstraint` to a 422, and rethrows other errors.
 */
export const mapConstraintErrors = fieldsByConstraint => error => {
  const fields = fieldsByConstraint[error.constraint];
  throw fields ? createValidationError(fields) : error;
};

export const DEADLOCK_DETECTED = '40P01';
export const FOREIGN_KEY_VIOLATION = '23503';

// Socket errors; PostgreSQL's connection, resource and shutdown classes; and
// the failures that pg reports with no code.
const OUTAGE_CODE = /^(E[A-Z]+|EAI_AGAIN|(08|53|57)\w{3})$/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded|timeout expired|Client .* not queryable)/;

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', error.message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(409, 'conflict', 'A related record has changed.');
  }
  if (error.code === DEADLOCK_DETECTED) {
    return new ApiError(503, 'unavailable', 'The database is busy.');
  }
  if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) {
    return new ApiError(503, 'unavailable', 'The database cannot be reached.');
  }
  return new ApiError(500, 'internal', 'Internal server error.');
}

// Shutdown waits for connections, not handlers, so the handler of an aborted
// request can run after the database pool has closed.
const isAbortedDuringShutdown = ({ socket, server: app }) =>
  socket.destroyed && !app.server.listening;

/** Returns `error` as an `ApiError`, and logs it if its status is 5xx. */
export function reportError(error, request) {
  const apiError = toApiError(error);
  if (apiError.status >= 500 && !isAbortedDuringShutdown(request)) {
    const route = request.routeOptions.url;
    request.log.error({ err: error, route }, apiError.code);
  }
  return apiError;
}

/** Passes errors and unknown URLs under the prefix of `app` to `handleError`. */
export function registerErrorHandlers(app, handleError) {
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(createNotFoundError(), request, reply),
  );
}

export function sendError(error, request, reply) {
  const { status, code, message, details } = reportError(error, request);
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message, ...details } });
}
