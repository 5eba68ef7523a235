import { ApiError } from './api-error';

// React Native's URL class accepts almost any text, so the address is matched here.
const serverUrlPattern =
  /^(https?):\/\/([a-z\d](?:[a-z\d._-]*[a-z\d])?|\[[a-f\d:.]+\])(?::(\d{1,5}))?((?:\/[\w.~%-]+)*)\/*$/i;

/** Returns a typed address as `scheme://host[:port][/path]`. The scheme defaults to https. */
export function normalizeServerUrl(text: string, allowsHttp: boolean): string {
  const address = text.trim();
  const match = serverUrlPattern.exec(address.includes('://') ? address : `https://${address}`);
  const [, scheme = '', host = '', port, path = ''] = match ?? [];
  if (!match || Number(port) > 65_535) throw new ApiError('invalid_server_url');
  if (scheme.toLowerCase() === 'http' && !allowsHttp) throw new ApiError('insecure_server_url');
  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`.toLowerCase();
  return origin + path.replace(/\/api\/v1$/, '');
}
