import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { yieldToEventLoop } from '@/services/yield-to-event-loop';

/** fflate keeps each entry's compressor, whose buffer grows to the largest piece that it got. */
const PIECE_BYTE_COUNT = 64 * 1024;
/** ZIP dates begin in 1980, and a phone whose clock was reset reports 1970. */
const EARLIEST_ENTRY_TIME_MS = Date.UTC(1981, 0);

export interface ZipWriter {
  addText(path: string, text: string): Promise<void>;
  /** Stores bytes that are compressed already, such as a JPEG. */
  addStored(path: string, bytes: Uint8Array): Promise<void>;
  finish(): void;
}

/** Hands each entry to `appendBytes` as it is added, so that only one is ever in memory. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
  });

  async function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    entry.mtime = Math.max(Date.now(), EARLIEST_ENTRY_TIME_MS);
    zip.add(entry);
    let offset = 0;
    do {
      const piece = bytes.subarray(offset, offset + PIECE_BYTE_COUNT);
      offset += PIECE_BYTE_COUNT;
      entry.push(piece, offset >= bytes.length);
    } while (offset < bytes.length);
    await yieldToEventLoop();
  }

  return {
    addText: (path, text) => addEntry(new ZipDeflate(path, { level: 1 }), strToU8(text)),
    addStored: (path, bytes) => addEntry(new ZipPassThrough(path), bytes),
    finish: () => zip.end(),
  };
}
