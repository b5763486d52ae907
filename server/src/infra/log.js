/** JSON lines on standard output. Fields are logged by list, so that no secret or message text slips in. */
import { pino } from "pino";

export const serializers = {
  // Addresses hold invite codes, sign-in codes and searches; a route's pattern holds none.
  req: ({ method, routeOptions, ip }) => ({
    method,
    route: routeOptions?.url,
    ip,
  }),
  res: ({ statusCode }) => ({ statusCode }),
  // Drivers attach the failed row or command to their errors.
  err: (error) => ({
    type: error?.name,
    code: error?.code,
    message: error?.message,
    stack: error?.stack,
  }),
};

export const createLog = ({ logLevel }) =>
  pino({ level: logLevel, serializers });
