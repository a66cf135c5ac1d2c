import { commonText } from "@/i18n/common";

/** The server understood the request and refused it. `message` is written for the user. */
export class ApiRefusalError extends Error {
  readonly code: string;
  readonly status: number;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = "ApiRefusalError";
    this.code = code;
    this.status = status;
  }
}

/** No usable answer arrived, so the same request may succeed later. `message` is written for the user. */
export class ServerUnavailableError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ServerUnavailableError";
  }
}

/** Returns the error for a failed response. A body without `code` comes from a proxy or a crash. */
export function createResponseError(status: number, body: unknown): Error {
  const { code, message } = (body ?? {}) as { code?: unknown; message?: unknown };
  if (typeof code !== "string" || typeof message !== "string") {
    return new ServerUnavailableError(commonText.serverFailed);
  }
  return status < 500
    ? new ApiRefusalError(status, code, message)
    : new ServerUnavailableError(message);
}

/** Returns text for the user, whatever was thrown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiRefusalError || error instanceof ServerUnavailableError
    ? error.message
    : commonText.unexpectedError;
}

/** Returns whether the same request can succeed later without any change. */
export function isTemporaryError(error: unknown): boolean {
  return (
    error instanceof ServerUnavailableError ||
    (error instanceof ApiRefusalError && error.status === 429)
  );
}
