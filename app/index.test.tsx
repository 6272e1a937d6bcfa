import { expect, jest, test } from "@jest/globals";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";
import { hide as hideSplash } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";
import { scriptServer } from "./test/scriptedServer";

const API_URL = "https://farm.example";
const PATIENTLY = { timeout: 30_000 };

const press = async (name: string | RegExp) => {
  const button = await screen.findByRole("button", { name }, PATIENTLY);
  await act(async () => fireEvent.press(button));
};

test("the phone entry signs in, shows a field's map and syncs in the background", async () => {
  jest.useFakeTimers();
  const complaints = jest.spyOn(console, "error");
  const registration = jest.spyOn(AppRegistry, "registerComponent");
  const server = scriptServer();
  process.env.EXPO_PUBLIC_API_URL = API_URL;

  jest.requireActual("./index");
  const Entry = registration.mock.calls.findLast(
    ([name]) => name === "main",
  )![1]();
  render(<Entry />);
  expect(hideSplash).not.toHaveBeenCalled();

  fireEvent.changeText(
    await screen.findByLabelText("Email", {}, PATIENTLY),
    "someone@example.test",
  );
  await press("Send code");
  expect(hideSplash).toHaveBeenCalledTimes(1);
  fireEvent.changeText(
    await screen.findByLabelText("Code", {}, PATIENTLY),
    "481516",
  );
  await press("Sign in");
  await press(/Mill Pond/);

  const map = await screen.findByLabelText("Field map", {}, PATIENTLY);
  expect(map.props.source.html).toContain("leaflet");
  expect(
    map.props.onShouldStartLoadWithRequest({
      url: "https://elsewhere.example",
    }),
  ).toBe(false);

  expect(server.requests[1]).toMatchObject({
    baseURL: API_URL,
    url: "/auth/sign-in",
    data: expect.stringContaining("481516"),
  });
  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), server.token, {
    keychainAccessible: "after first unlock",
  });
  expect(
    jest.mocked(NetInfo.configure).mock.calls[0]![0].reachabilityShouldRun!(),
  ).toBe(false);

  server.requests.length = 0;
  const backgroundTask = jest.mocked(defineTask).mock.calls[0]![1];
  await act(async () =>
    expect(await backgroundTask({} as never)).toBe("success"),
  );
  expect(server.requests.map(({ url }) => url)).toContainEqual(
    expect.stringMatching(/^\/alerts/),
  );
  expect(complaints).not.toHaveBeenCalled();
});
