const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

interface ApiErrorFields {
  status: number;
  code: string;
  message: string;
  detail: string;
}

/** The server refused a request. `message` is for the user and `detail` for developers. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly detail: string;

  constructor({ status, code, message, detail }: ApiErrorFields) {
    super(message);
    this.status = status;
    this.code = code;
    this.detail = detail;
  }
}

/** No complete response arrived, so the server may or may not have handled the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly isTimeout: boolean;

  constructor({ isTimeout, cause }: { isTimeout: boolean; cause: unknown }) {
    super(
      isTimeout
        ? 'This is taking too long. Please try again.'
        : "We can't reach Dulang. Check your connection and try again.",
      { cause }
    );
    this.isTimeout = isTimeout;
  }
}

function isErrorBody(body: unknown): body is Omit<ApiErrorFields, 'status'> {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) return new ApiError({ ...body, status });
  // A proxy answers with an error page of its own.
  return new ApiError({
    status,
    code: 'unexpected_response',
    message: UNEXPECTED_ERROR_MESSAGE,
    detail: `The body of a response with status ${status} is not {code, message, detail}`,
  });
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns text that is fit to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const isUserFacing = error instanceof ApiError || error instanceof NetworkError;
  return isUserFacing ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
