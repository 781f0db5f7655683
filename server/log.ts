import { type DestinationStream, type Logger, pino } from 'pino';

/** Messages are left out: those of the database, mail and store clients quote parameters, addresses and tokens. */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code, status, httpStatusCode, responseCode } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    status: status ?? httpStatusCode ?? responseCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: describeError(error.cause),
  };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
