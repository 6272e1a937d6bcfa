import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** Paper's dialogs sit outside the screen's keyboard-avoiding view, so they make room themselves. */
export const useKeyboardHeight = (): number => {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()!.height : 0,
  );
  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", (event) =>
      setHeight(event.endCoordinates.height),
    );
    const hidden = Keyboard.addListener("keyboardDidHide", () => setHeight(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return height;
};
