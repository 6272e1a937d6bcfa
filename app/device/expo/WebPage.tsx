import {
  type ReactElement,
  use,
  useImperativeHandle,
  useMemo,
  useReducer,
  useRef,
} from "react";
import { WebView } from "react-native-webview";
import { AllowPull } from "../../components/PullToRefresh";
import type { WebPageProps } from "../webPage";

export const WebPage = ({
  html,
  title,
  scrollable = false,
  onMessage,
  ref,
}: WebPageProps): ReactElement => {
  const view = useRef<WebView>(null);
  const allowPull = use(AllowPull);
  const source = useMemo(() => ({ html }), [html]);
  // A view whose process the phone has ended stays blank, so it is replaced.
  const [generation, replaceView] = useReducer((count: number) => count + 1, 0);
  useImperativeHandle(
    ref,
    () => ({ post: (message) => view.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      key={generation}
      ref={view}
      accessibilityLabel={title}
      source={source}
      onMessage={(event) => onMessage?.(event.nativeEvent.data)}
      // An address outside the list would be handed to the phone's browser instead of being refused.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      scrollEnabled={scrollable}
      setBuiltInZoomControls={scrollable}
      nestedScrollEnabled
      onTouchStart={() => allowPull(false)}
      onTouchEnd={({ nativeEvent }) =>
        allowPull(nativeEvent.touches.length === 0)
      }
      onTouchCancel={() => allowPull(true)}
      bounces={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      textZoom={100}
    />
  );
};
