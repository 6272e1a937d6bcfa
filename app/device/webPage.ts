import type { Ref } from "react";

export interface WebPageHandle {
  /** The page hears a `message` event, on `document` on Android and on `window` elsewhere. */
  post(message: string): void;
}

/** Fills its parent with a page that can load nothing and go nowhere. */
export interface WebPageProps {
  /** The whole page, with its scripts, styles and pictures inline. A new string reloads it. */
  html: string;
  /** The accessible name. */
  title: string;
  /** True for a document that the reader scrolls and pinches; false for a page that takes the touches itself. */
  scrollable?: boolean;
  /**
   * What the page passes to `window.ReactNativeWebView.postMessage`. A phone short of memory reloads the
   * page, and messages posted before it listens are lost, so a page should say each time that it is ready.
   */
  onMessage?: (message: string) => void;
  ref?: Ref<WebPageHandle>;
}
