import type { ErrorBody, ErrorCode } from './types';

/** `network` and `timeout` mean that the server gave no answer, so the outcome is unknown. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

interface ApiErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
  status?: number;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Undefined when no response came from the API. */
  readonly status: number | undefined;
  readonly field: string | undefined;
  readonly params: Readonly<Record<string, string>>;
  readonly retryAfterMs: number;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.code = details.code;
    this.status = details.status;
    this.field = details.field;
    this.params = details.params ?? {};
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }

  /** Whether the same request may succeed later without any change. */
  get isRetryable(): boolean {
    const { status } = this;
    return (
      status === undefined || status === 408 || status === 429 || status >= 500
    );
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/**
 * Converts a failed response. A body that is not the API's error comes from a proxy or a captive
 * portal, so its status must not end a session or reject a write.
 */
export function createResponseError(
  response: Response,
  body: unknown,
): ApiError {
  const { status } = response;
  if (isErrorBody(body)) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    return new ApiError({
      ...body,
      status,
      retryAfterMs: retryAfterSeconds * 1000,
    });
  }
  const message = `response with status ${status} has no error code`;
  if (status === 413) {
    return new ApiError({ code: 'too_large', message, status });
  }
  return new ApiError({
    code: status >= 500 ? 'unavailable' : 'network',
    message,
  });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body
  );
}
