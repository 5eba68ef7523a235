export interface IdsAdapter {
  /** Returns a random UUID in lower case. */
  createId(): string;
}
