import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Provider as StoreProvider, useStore } from "react-redux";
import type { PhoneState, PhoneStore } from "../store/phoneStore";

interface Focus {
  isFocused(): boolean;
  addListener(event: "focus", listener: () => void): () => void;
}

const pausedOutOfFocus = (store: PhoneStore, screen: Focus): PhoneStore => {
  let seen = store.getState();
  return {
    ...store,
    getState: () => {
      if (seen !== store.getState() && screen.isFocused())
        seen = store.getState();
      return seen;
    },
    subscribe: (listener) => {
      const stops = [
        store.subscribe(() => screen.isFocused() && listener()),
        screen.addListener("focus", listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
};

/** Tabs and covered screens stay mounted. Inside this they sit out the store's changes, and catch up once in front. */
export const PausedWhileCovered = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const store = useStore<PhoneState>();
  const screen = useNavigation();
  const paused = useMemo(
    () => pausedOutOfFocus(store, screen),
    [store, screen],
  );
  return <StoreProvider store={paused}>{children}</StoreProvider>;
};
