import { createHash } from "node:crypto";
import path from "node:path";
import pRetry from "p-retry";
import { getErrorMessage } from "../../errors";

/** These mean that the host cannot be reached at all, so the full backoff would only delay the error. */
const UNREACHABLE_CODES = new Set([
  "ENOTFOUND",
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ENETUNREACH",
  "EHOSTUNREACH",
  "ETIMEDOUT",
  "UND_ERR_CONNECT_TIMEOUT",
]);
const UNREACHABLE_ATTEMPT_COUNT = 2;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export interface RequestPolicy {
  /** The limit for one attempt, including its body. */
  timeoutMs: number;
  retryCount: number;
  /** The delay before the first retry. It doubles for each further one. */
  retryDelayMs: number;
}

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}`);
  }
}

/** Returns the URL of an operation of the ImageServer at `serviceUrl`. */
export function createOperationUrl(
  serviceUrl: string,
  operation: string,
  parameters: Record<string, string>,
): URL {
  const url = new URL(`${serviceUrl}/${operation}`);
  url.search = new URLSearchParams(parameters).toString();
  return url;
}

export function getCachePath(cacheDirectory: string, url: URL, extension: string): string {
  return path.join(
    cacheDirectory,
    `${createHash("sha256").update(url.href).digest("hex")}.${extension}`,
  );
}

/** fetch reports a connection failure as a TypeError whose cause has the system's error code. */
function findUnreachableCode(error: unknown): string | null {
  const cause = (error as { cause?: { code?: string } }).cause;
  return cause?.code !== undefined && UNREACHABLE_CODES.has(cause.code) ? cause.code : null;
}

function shouldRetry({ error, attemptNumber }: { error: Error; attemptNumber: number }): boolean {
  const { cause } = error;
  if (cause instanceof HttpStatusError) {
    return cause.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(cause.status);
  }
  return findUnreachableCode(cause) === null || attemptNumber < UNREACHABLE_ATTEMPT_COUNT;
}

/** Requests `url` until `processBody` accepts the response, and names the host if it never does. */
export function fetchWithRetries<Result>(
  url: URL,
  processBody: (body: Buffer) => Result | Promise<Result>,
  { timeoutMs, retryCount, retryDelayMs }: RequestPolicy,
): Promise<Result> {
  async function runAttempt(attemptNumber: number): Promise<Result> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(url, { signal });
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) throw new HttpStatusError(response.status);
      return await processBody(body);
    } catch (cause) {
      const code = findUnreachableCode(cause);
      if (code !== null) throw new Error(`Cannot reach ${url.host} (${code})`, { cause });
      const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : getErrorMessage(cause);
      throw new Error(`Request to ${url.host} failed on attempt ${attemptNumber}: ${reason}`, {
        cause,
      });
    }
  }
  return pRetry(runAttempt, { retries: retryCount, minTimeout: retryDelayMs, shouldRetry });
}
