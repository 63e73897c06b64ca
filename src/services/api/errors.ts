import type { ErrorBody } from '../../models/api';

/** The API answered with an error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: ErrorBody) {
    super(`API responded with status ${status} (${body.code}): ${body.message}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.retryAfterSeconds = body.retryAfterSeconds ?? null;
  }
}

/** The API did not answer: no connection, a timeout, or a response from an intermediary. */
export class NetworkError extends Error {
  constructor(reason: string) {
    super(`API is unreachable: ${reason}`);
    this.name = 'NetworkError';
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
