import { ERROR_MESSAGES } from '@/data/translations/errors';

const MAX_DETAIL_LENGTH = 160;

export type ErrorCode = keyof typeof ERROR_MESSAGES;
export type ErrorParameters = Record<string, string | number>;

/** The serialisable part of an AppError. */
export interface ErrorDetails {
  code: ErrorCode;
  /** Interpolated into the translated message. A `path` also provides `name`, and `*Bytes` values are formatted. */
  parameters: ErrorParameters;
}

export class AppError extends Error implements ErrorDetails {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    readonly parameters: ErrorParameters = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(parameters)}`, options);
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns the last line of the message, which is where an Expo module reports the root cause. */
function describeCause(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.slice(message.trimEnd().lastIndexOf('\n') + 1).slice(0, MAX_DETAIL_LENGTH);
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError
    ? { code: error.code, parameters: error.parameters }
    : { code: 'unexpected', parameters: { detail: describeCause(error) } };
}

/** Replaces AbortSignal.throwIfAborted, which React Native's AbortSignal lacks. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled');
}
