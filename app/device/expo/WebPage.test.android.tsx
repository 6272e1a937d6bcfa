import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { PullToRefresh } from "../../components/PullToRefresh";
import { WebPage } from "./WebPage";

jest.unmock("react-native/Libraries/Components/RefreshControl/RefreshControl");

test("dragging a map doesn't pull the screen to refresh", () => {
  render(
    <PullToRefresh refreshing={false}>
      <WebPage title="Map" html="" />
    </PullToRefresh>,
  );
  const mayPull = () => screen.UNSAFE_getByType(RefreshControl).props.enabled;
  const map = screen.getByLabelText("Map");

  fireEvent(map, "touchStart");
  expect(mayPull()).toBe(false);
  fireEvent(map, "touchEnd", { nativeEvent: { touches: [] } });
  expect(mayPull()).toBe(true);
});
