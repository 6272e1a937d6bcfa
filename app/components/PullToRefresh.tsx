import { createContext, type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

/** Android's control takes any downward drag, even one on a map, so a map turns it off while it is touched. */
export const AllowPull = createContext<(allowed: boolean) => void>(() => {});

/** On Android a scroll view is drawn inside its refresh control, which is how the context reaches a map. */
export const PullToRefresh = (props: RefreshControlProps): ReactElement => {
  const [allowed, setAllowed] = useState(true);
  return (
    <AllowPull value={setAllowed}>
      <RefreshControl {...props} enabled={allowed} />
    </AllowPull>
  );
};
