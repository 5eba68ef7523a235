export interface LifecycleAdapter {
  /** Whether the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): () => void;
}
