interface ApiRequestOptions {
  accessToken?: string;
  /** A JSON value, or `FormData` for a photo. */
  body?: unknown;
}

/** Sends a request to `/api/v1{path}` and returns the JSON response. Any error status throws. */
export async function sendApiRequest<Result = unknown>(
  serverUrl: string,
  method: string,
  path: string,
  { accessToken, body }: ApiRequestOptions = {},
): Promise<Result> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${serverUrl}/api/v1${path}`, {
    method,
    headers: {
      ...(accessToken ? { Authorization: `Bearer ${accessToken}` } : {}),
      ...(isJson ? { 'Content-Type': 'application/json' } : {}),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}
