/** A write failed because the phone has no free space. The database is as it was before it. */
export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('SQLite could not write: the disk is full', { cause });
    this.name = 'StorageFullError';
  }
}
