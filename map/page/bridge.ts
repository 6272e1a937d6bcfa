import type { FromPage, ToPage } from "../protocol";

declare const ReactNativeWebView: { postMessage(message: string): void };

export const tellApp = (message: FromPage): void =>
  ReactNativeWebView.postMessage(JSON.stringify(message));

export const listenToApp = (listener: (message: ToPage) => void): void => {
  // Android sends to the document and iOS to the window. Capturing at the window hears each once.
  window.addEventListener("message", ({ data }) => listener(JSON.parse(data)), {
    capture: true,
  });
  tellApp({ type: "ready" });
};
