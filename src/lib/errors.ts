import type { TFunction } from 'i18next';

import type { ErrorCode } from '../types/errors';

/** A failure with a cause that the user can act on. `code` and `params` select its translation. */
export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(params)}`, options);
    this.name = 'CodedError';
  }
}

/** The user cancelled the operation. Callers clean up and show no message. */
export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export function translateError(error: unknown, t: TFunction): { title: string; message: string } {
  const { code, params } = error instanceof CodedError ? error : new CodedError('unexpected');
  return {
    title: t(`errors.${code}.title`),
    message: t(`errors.${code}.message`, { replace: params }),
  };
}
