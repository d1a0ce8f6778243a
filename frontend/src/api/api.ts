import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createResponseError, hasErrorCode } from './api-error';
import type { Clock } from './clock';
import type { paths } from './schema.gen';

export const REQUEST_TIMEOUT_MS = 15_000;
/** A file of several megabytes needs longer than `REQUEST_TIMEOUT_MS` on a slow network. */
export const UPLOAD_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

export type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: unknown; response: Response };

type SuccessData<Result> = Result extends { data: infer Data } ? Data : never;

export interface ApiOptions {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  /** Absent before sign-in. */
  session?: { token: string; onUnauthenticated?: () => void };
}

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export type PhotoSize = 'full' | 'thumbnail';

export class Api {
  private readonly headers: Record<string, string>;

  constructor(private readonly options: ApiOptions) {
    const token = options.session?.token;
    this.headers = token ? { Authorization: `Bearer ${token}` } : {};
  }

  /**
   * Sends one request and resolves to its response body, or rejects with an `ApiError`.
   * `timeoutMs` includes reading the body.
   */
  async sendRequest<Result extends ApiResult<unknown>>(
    send: (client: ApiClient) => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<SuccessData<Result>> {
    const result = await this.sendWithTimeout(send, timeoutMs);
    // On Android, Expo's fetch reports a body that was cut off as complete.
    if (result.response.status === 200 && result.data === undefined) {
      throw new ApiError({
        code: 'network',
        message: 'response with status 200 has no body',
      });
    }
    if (result.response.ok) return result.data as SuccessData<Result>;

    const error = createResponseError(result.response, result.error);
    if (hasErrorCode(error, 'unauthenticated')) {
      this.options.session?.onUnauthenticated?.();
    }
    throw error;
  }

  /** Returns an image source for a stored photo or avatar. */
  getPhotoSource(ref: string, size: PhotoSize): ImageSource {
    return {
      uri: `${this.options.apiUrl}/media/${ref}?size=${size}`,
      headers: this.headers,
    };
  }

  private async sendWithTimeout(
    send: (client: ApiClient) => Promise<ApiResult<unknown>>,
    timeoutMs: number,
  ): Promise<ApiResult<unknown>> {
    const { apiUrl, fetch, clock } = this.options;
    const controller = new AbortController();
    const cancelTimer = clock.setTimer(() => controller.abort(), timeoutMs);
    const client = createClient<paths>({
      baseUrl: apiUrl,
      fetch,
      headers: this.headers,
      signal: controller.signal,
    });
    try {
      // An abort does not always reject Expo's fetch: on Android, it ends the body early instead.
      return await Promise.race([
        send(client),
        rejectOnAbort(controller.signal),
      ]);
    } catch (error) {
      throw new ApiError(
        controller.signal.aborted
          ? { code: 'timeout', message: `no response in ${timeoutMs} ms` }
          : { code: 'network', message: `request failed: ${String(error)}` },
      );
    } finally {
      cancelTimer();
    }
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}
