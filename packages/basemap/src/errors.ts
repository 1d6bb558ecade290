import { types } from "node:util";

/** Prefixes the message of `cause` with the argument, file or host that it concerns. */
export function wrapError(context: string, cause: unknown): Error {
  return new Error(`${context}: ${getErrorMessage(cause)}`, { cause });
}

export function getErrorMessage(error: unknown): string {
  return types.isNativeError(error) ? error.message : String(error);
}
