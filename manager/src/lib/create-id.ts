/** Returns a version 4 UUID. `crypto.randomUUID` is missing on a page served without https. */
export function createId(): string {
  const randomDigits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index: number) =>
    ((randomDigits[index] ?? 0) % 16).toString(16),
  );
}
