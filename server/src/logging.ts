/** Returns the innermost error of the `cause` chain. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? getRootCause(error.cause) : error;
}

/** Returns the SQLSTATE or system error code of `error`'s root cause. */
export function getErrorCode(error: unknown): string | undefined {
  const code: unknown = Object(getRootCause(error)).code;
  return typeof code === 'string' ? code : undefined;
}

/**
 * Returns the loggable parts of `error`. The message is omitted, because those of the ORM and of
 * SMTP servers quote query parameters and email addresses.
 */
export function describeError(error: unknown) {
  const code = getErrorCode(error);
  if (!(error instanceof Error)) {
    return { type: typeof error, code };
  }
  const headerLineCount = error.message.split('\n').length;
  const frames = error.stack
    ?.split('\n')
    .slice(headerLineCount)
    .map((frame) => frame.trim());
  return { type: error.constructor.name, code, frames };
}

/** Reports a failure of an entry point. No user data has been read by then, so the message is safe. */
export function reportFatalError(error: Error): void {
  process.stderr.write(`${error.message || getErrorCode(error)}\n`);
  process.exitCode = 1;
}
