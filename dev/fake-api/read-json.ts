import { gunzipSync, strFromU8 } from 'fflate';

export async function readJson<Body>(request: Request): Promise<Body> {
  const bytes = new Uint8Array(await request.arrayBuffer());
  const isCompressed = request.headers.get('content-encoding') === 'gzip';
  return JSON.parse(strFromU8(isCompressed ? gunzipSync(bytes) : bytes)) as Body;
}
