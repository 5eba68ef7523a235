/** The build script embeds pdf.js's worker, fonts, CMaps and image decoders as data blocks. */
export function readEmbeddedText(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`The viewer page has no resource with name=${name}`);
  return text;
}

export function decodeBase64(text: string): Uint8Array {
  const binaryText = atob(text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** pdf.js's `BinaryDataFactory`, answered from the page itself instead of the network. */
export class EmbeddedBinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return decodeBase64(readEmbeddedText(filename));
  }
}
