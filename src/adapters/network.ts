export interface TransferProgress {
  transferredBytes: number;
  /** Null when the other side did not state a length. */
  totalBytes: number | null;
}

export interface TransferOptions {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

export interface HttpRequest extends TransferOptions {
  method: string;
  /** Text. With the header `content-encoding: gzip`, the adapter compresses it. */
  body?: string;
}

export interface FileTransfer extends TransferOptions {
  /** A path of the files adapter. */
  path: string;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/** Each call rejects when no response arrives or when its `signal` aborts. None has a timeout. */
export interface NetworkAdapter {
  /** The server that a new installation signs in to; empty when the build names none. */
  defaultServerUrl: string;
  /** False in a release build, which speaks https only. */
  allowsHttp: boolean;
  /** Resolves for any status. `url` in the result is the address after redirects. */
  sendRequest(request: HttpRequest): Promise<HttpResponse & { url: string }>;
  /** PUTs a JPEG as the multipart field `file`. Resolves for any status. */
  uploadFile(transfer: FileTransfer): Promise<HttpResponse>;
  /** Rejects for a status outside 2xx too. A rejected download leaves no file at `path`. */
  downloadFile(transfer: FileTransfer): Promise<void>;
}
