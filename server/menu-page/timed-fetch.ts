const TIMEOUT_MS = 20_000;

// Not AbortSignal.timeout, which iPhones that stop at iOS 15 lack.
export function timedFetch(url: string, request?: RequestInit): Promise<Response> {
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), TIMEOUT_MS);
  return fetch(url, { ...request, signal: timeout.signal });
}
