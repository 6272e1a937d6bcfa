import type { Unsubscribe } from "./common";

/** Whether the phone has a link. It says nothing of whether our server answers. */
export interface Network {
  isConnected(): Promise<boolean>;
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Foreground {
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): Unsubscribe;
}

export interface Region {
  /** A language tag such as `de-DE`, for reading and writing numbers. */
  locale: string;
  /** An IANA name such as `America/Chicago`. */
  timeZone: string;
}

export interface Background {
  /**
   * Has the phone run `work` now and then, at most every 15 minutes. The phone may start the app for it
   * with no screen, so call this as the bundle loads and not from a component.
   */
  schedule(work: () => Promise<void>): Promise<void>;
}

export interface PhoneSettings {
  /** Opens the app's page in the phone's settings, where a refused permission can be given. */
  open(): Promise<void>;
}

export interface PhoneScreen {
  /** Stops the screen from locking, which would also stop the GPS. */
  keepAwake(): Unsubscribe;
  /** The splash screen stays up from launch until this is called. */
  hideSplash(): void;
}
