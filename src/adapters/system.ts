export interface SystemAdapter {
  /** Opens this app's page in the phone's settings, where the user grants permissions. */
  openSettings(): Promise<void>;
  /** The user's text size, where 1 is the default. */
  getTextScale(): number;
  /** Calls `listener` in place of Android's back navigation. Returns a function that stops it. */
  interceptBackButton(listener: () => void): () => void;
  /** Whether the phone has left the launch's time zone, which Hermes uses until `restartApp`. */
  hasTimeZoneChanged(): boolean;
  /** Loads the bundle again in a new JavaScript runtime. */
  restartApp(): Promise<void>;
}
