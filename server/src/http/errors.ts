import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { describeError, getErrorCode, getRootCause } from '../logging';

/** Socket errors and the SQLSTATE classes for connection, resource and shutdown failures. */
const UNAVAILABLE_ERROR_CODE = /^(E[A-Z_]+$|08|53|55|57)/;
/** node-postgres gives its own connection errors no code. */
const UNAVAILABLE_ERROR_MESSAGE = /connection|timeout/i;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The access token is missing, expired or revoked', {
    'WWW-Authenticate': 'Bearer',
  });
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // Express and its body parsers set these properties.
  const { status = 500, limit }: { status?: number; limit?: number } = Object(error);
  if (status === 413) {
    return new HttpError(413, 'payload_too_large', `The request body exceeds ${limit} bytes`);
  }
  if (status < 500) {
    return new HttpError(status, 'invalid_request', 'The request URL or body cannot be decoded');
  }
  const isUnavailable =
    UNAVAILABLE_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    UNAVAILABLE_ERROR_MESSAGE.test(String(getRootCause(error)));
  return isUnavailable
    ? new HttpError(503, 'unavailable', 'The database is unavailable; retry the request')
    : new HttpError(500, 'internal_error', 'The server failed to process the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, headers } = toHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) {
      const details = { method: request.method, route: request.route?.path, status };
      logger.error({ ...details, error: describeError(error) }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.status(status).set(headers).json({ error: { code, message } });
  };
}
