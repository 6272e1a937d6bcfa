import type { WebPageProps } from "@fencerow/app/device/webPage";
import {
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";

// What react-native-webview puts into a page before its own scripts run.
const BRIDGE = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>`;

// A phone scales a page that asks for a fixed viewport width to fit; an iframe does not.
const FIT_VIEWPORT = `<script>addEventListener("DOMContentLoaded", () => {
  const width = /width=(\\d+)/.exec(document.querySelector("meta[name=viewport]")?.content)?.[1];
  if (width) document.documentElement.style.zoom = innerWidth / width;
});</script>`;

export const WebPage = ({
  html,
  title,
  onMessage,
  ref,
}: WebPageProps): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = useMemo(
    () =>
      html.replace(
        /^\s*(<!doctype html>)?/i,
        (doctype) => doctype + BRIDGE + FIT_VIEWPORT,
      ),
    [html],
  );
  const hear = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frame.current?.contentWindow) onMessage?.(event.data);
  });

  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>): void => hear(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      post: (message) =>
        frame.current?.contentWindow?.postMessage(message, "*"),
    }),
    [],
  );

  return (
    <div style={{ flex: 1, position: "relative" }}>
      <iframe
        ref={frame}
        title={title}
        srcDoc={page}
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          border: 0,
        }}
      />
    </div>
  );
};
