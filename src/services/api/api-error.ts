import { isAxiosError } from 'axios';

import type { Error as ErrorBody, ErrorCode } from '@/services/api/types';

const UNREACHABLE_MESSAGE = 'We couldn’t reach Fablelamp. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` and `fields` are text for the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** For a place that has no fields: the first field's message says more than the general one. */
  get specificMessage(): string {
    return Object.values(this.fields)[0] ?? this.message;
  }

  /** True when the same request can succeed later, so that a queued edit must be kept. */
  get isTemporary(): boolean {
    return ['unreachable', 'unavailable', 'internal', 'rate_limited', 'unauthorized'].includes(
      this.code,
    );
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error))
    return new ApiError('internal', UNEXPECTED_MESSAGE);
  if (!error.response) return new ApiError('unreachable', UNREACHABLE_MESSAGE);
  // A proxy's error page has no error body.
  const { code = 'unavailable', message = UNEXPECTED_MESSAGE, fields } = error.response.data ?? {};
  return new ApiError(code, message, fields);
}

export function getErrorMessage(error: unknown): string {
  return convertToApiError(error).message;
}
