const STATUS_BY_METHOD = {
  GET: 200,
  HEAD: 204,
  POST: 201,
  PUT: 200,
  DELETE: 204,
};

const STATUS_BY_ROUTE = {
  'POST /api/auth/sign-up': 202,
  'POST /api/auth/request-code': 202,
  'POST /api/auth/request-reset': 202,
  'POST /api/auth/verify-code': 200,
  'POST /api/auth/reset-password': 200,
  'POST /api/auth/sign-in': 200,
  'POST /api/auth/refresh': 200,
  'POST /api/auth/sign-out': 204,
  'POST /api/geocode': 200,
  'POST /api/duty-shifts/preview': 200,
  'GET /api/push/socket': 101,
};

/** Returns the documented status of the route `name`. The tests verify it. */
export const getSuccessStatus = name =>
  STATUS_BY_ROUTE[name] ?? STATUS_BY_METHOD[name.split(' ')[0]];
