import { afterEach, beforeAll, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { clientOf } from "../clientOf";
import { expoDevice } from "../device/expo/expoDevice";
import { Fencerow } from "../Fencerow";
import { HomeTabs } from "../navigation/HomeTabs";
import { scriptServer } from "../test/scriptedServer";
import { idOf, NOW, POINT } from "../test/testFarm";

const API_URL = "https://farm.example";
const field = { fieldId: idOf("field") };
const season = { seasonId: idOf("season") };
const job = { jobId: idOf("harvest") };
const machine = { machineId: idOf("machine") };
const observation = { observationId: idOf("observation") };

/** A tab has no params. Each step is text that must show, or the name of a control to press. */
const VISITS: Record<
  string,
  [params: object | null, ...steps: (RegExp | string)[]]
> = {
  Fields: [
    null,
    /Mill Pond/,
    "Map",
    /latest clear image/,
    "Menu",
    /Unsent work/,
  ],
  FieldDetail: [field, /Recent jobs/, "Change", "Coverage", "Yield"],
  FieldMap: [
    { ...field, spot: POINT },
    /Season curve/,
    /Guide me here/,
    "Compare",
    /Left:/,
    "Draw a region",
    /Clear region/,
  ],
  FieldEditor: [field, /4 points/, "Coordinates", /Type coordinates/],
  ImportBoundaries: [{}, /Bring in your fields/],
  Timeline: [field, /Load of 25,000 kg/],
  Weather: [field, /Hourly/],
  Markets: [{}, /4\.52/],
  Jobs: [null, /Combine 1/, "Status: Open", /All statuses/],
  JobDetail: [job, "Record an earlier time", "Work stopped"],
  JobEditor: [job, /Target yield/, "Date", "Delete", /Delete this job/],
  InCab: [null, /Harvesting in Mill Pond/],
  Machine: [machine, /Engine 0 rpm/, "Stop job", /Keep working/],
  MachineEditor: [machine, "Scan QR code", /Scan the serial/],
  Harvest: [null, /Deviation/, "Loads", /To Bin 1/, "Bins", /5% full/],
  FieldYield: [season, /Area by yield/, "Share", "Preview", /Share this/],
  FieldLoads: [season, /1 load/],
  FarmYield: [{ year: 2026 }, /Calibration/],
  MonitorTotal: [job, /Harvest job on Mill Pond/],
  PastHarvest: [season, /Finished/],
  LoadEditor: [{ loadId: idOf("load") }, /Room for 475/],
  BinEditor: [{ binId: idOf("bin") }, "Empty bin", /Empty Bin 1/],
  Scouting: [{}, /Mill Pond/, "Observations", /Disease in Mill Pond/],
  AlertDetail: [{ alertId: idOf("alert") }, /Head N/],
  Guide: [{ ...field, point: POINT }, /Head N/],
  ObservationDetail: [observation, "Photo 1", /Photo 1 of 1/],
  ObservationEditor: [observation, "Camera", /Take photo/],
  ShareObservations: [{}, /1 observation/, "Preview", /Share this/],
  More: [null, "Sign out", /Sign out\?/],
  Team: [{}, /K7M2QX/, "Farm manager", /A farm needs a manager/],
  FarmSettings: [{}, "Time zone", /Type your country/],
  UnsentWork: [{}, /Everything is sent/],
};

const complaints = jest.spyOn(console, "error");

type Drawn = string | { type: string; children: Drawn[] | null };
const looseText = (drawn: Drawn | Drawn[] | null): string[] =>
  [drawn ?? []]
    .flat()
    .flatMap((node) =>
      typeof node === "string"
        ? node
        : node.type === "Text"
          ? []
          : looseText(node.children),
    );

const settle = async () => {
  for (let turn = 0; turn < 3; turn++)
    await act(() => jest.advanceTimersByTimeAsync(100));
  expect(looseText(screen.toJSON())).toEqual([]);
};

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  scriptServer();
  const client = clientOf(expoDevice, API_URL);
  await client.open();
  await client.signIn("someone@example.test", "481516");
  await client.refreshProfile();
  await client.farm()!.sync.syncNow();
});
afterEach(() => void complaints.mockClear());

const open = async (name: string, params?: object | null) => {
  render(<Fencerow device={expoDevice} apiUrl={API_URL} />);
  await settle();
  const stack = screen.UNSAFE_getByType(HomeTabs).props.navigation;
  act(() =>
    params === null
      ? stack.navigate("Home", { screen: name })
      : stack.navigate(name, params),
  );
  await settle();
  return stack;
};
const press = (start: string) => {
  const name = new RegExp(`^${start}`);
  fireEvent.press(screen.getAllByRole(/button|radio/, { name })[0]!);
  return settle();
};

test.each(Object.keys(VISITS))("%s draws with native views", async (name) => {
  const [params, ...steps] = VISITS[name]!;
  const stack = await open(name, params);
  for (const chart of screen.queryAllByRole("adjustable"))
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });
  for (const step of steps) {
    if (typeof step === "string") await press(step);
    else expect(screen.getAllByText(step)[0]).toBeOnTheScreen();
  }
  act(() => stack.popTo("Home"));
  await settle();
  expect(complaints).not.toHaveBeenCalled();
});

test("no screen is left out", async () => {
  const { routeNames, routes } = (await open("More", null)).getState();
  expect(new Set([...routeNames, ...routes[0].state.routeNames])).toEqual(
    new Set(["Home", ...Object.keys(VISITS)]),
  );
});

test("a screen that throws says so, and leaves the rest of the app working", async () => {
  complaints.mockImplementationOnce(() => {});
  await open("FieldDetail");
  expect(screen.getByText(/couldn't be shown/)).toBeOnTheScreen();
  await press("Back");
  expect(screen.getByText("Mill Pond")).toBeOnTheScreen();
});

test("a cover fills the screen", async () => {
  await open("ObservationDetail", observation);
  await press("Photo 1");
  expect(screen.getByTestId("modal-surface")).toHaveStyle(
    Platform.OS === "ios" ? { flex: 1 } : { height: "100%" },
  );
});
