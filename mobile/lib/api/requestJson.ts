/** One HTTP request with a timeout that covers the response body. */
import { errorBodySchema } from '@lajur/core/complaints';
import { HttpStatusError } from './contentApi';

export interface JsonResponse {
  status: number;
  headers: Headers;
  /** Undefined for 204 and 304. */
  body: unknown;
}

async function readResponse(response: Response): Promise<JsonResponse> {
  const { status, headers } = response;
  if (status === 204 || status === 304) return { status, headers, body: undefined };
  if (response.ok) return { status, headers, body: await response.json() };
  const errorBody: unknown = await response.json().catch(() => null);
  throw new HttpStatusError(status, errorBodySchema.safeParse(errorBody).data ?? null);
}

export function requestJson(url: string, init: RequestInit, timeoutMs: number): Promise<JsonResponse> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`Request timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    fetch(url, { ...init, signal: controller.signal })
      .then(readResponse)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
