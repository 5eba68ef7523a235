import type { LocationFix } from './location';

/** The text of the notification that Android shows for as long as updates run. */
export interface RecordingNotification {
  title: string;
  body: string;
}

/** Location updates that continue with the screen off, and that outlive the app's process. */
export interface BackgroundLocationAdapter {
  /** Whether location is allowed "always". Never shows a system prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompts that are still allowed. Needs the foreground permission. */
  requestPermission(): Promise<void>;
  /**
   * Must be called while the bundle loads: the system may start the process only to deliver
   * fixes, with no screen mounted. It stays awake until `listener` resolves.
   */
  setFixListener(listener: (fixes: LocationFix[]) => Promise<void>): void;
  /** Whether updates were started and not stopped, by this process or an earlier one. */
  hasStartedUpdates(): Promise<boolean>;
  /** The app must be in the foreground. */
  startUpdates(notification: RecordingNotification): Promise<void>;
  /** Renews started updates, which Android drops when location was off as the process began. */
  renewUpdates(): Promise<void>;
  /** Does nothing when no updates run. */
  stopUpdates(): Promise<void>;
}
