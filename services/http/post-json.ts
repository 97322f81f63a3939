const DEFAULT_TIMEOUT_MS = 5000;

/** Returns the response body. Rejects on a redirect, a non-2xx status or after `timeoutMs`. */
export async function postJson(
  url: string,
  body: object,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      // A cookie would identify the device.
      credentials: 'omit',
      redirect: 'error',
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return await response.text();
  } finally {
    clearTimeout(timer);
  }
}
