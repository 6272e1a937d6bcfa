import { standingAt, test } from "./support/scouting";
import {
  cutTheCorn,
  plant,
  scoutAnAlert,
  spray,
} from "./support/season/fieldWork";
import { compareYields, haul, startNextSeason } from "./support/season/grain";
import { addFields, signUpAndJoin } from "./support/season/settingUp";

test("a manager, an operator and a scout work a season on a new imperial farm, and every figure is right", async ({
  server,
  catalogue,
  openApp,
}) => {
  test.setTimeout(600_000);
  const phones = {
    manager: await openApp(null),
    operator: await openApp(null),
    scout: await openApp(null, { position: standingAt(54, 78) }),
  };
  const [manager, operator, scout] = Object.values(phones).map(
    ({ page }) => page,
  );
  const farm = { server, catalogue, phones, manager, operator, scout };

  await test.step("sign up and join", () => signUpAndJoin(farm));
  const year =
    await test.step("draw a field with no signal, and import two", () =>
      addFields(farm));
  await test.step("plant with no signal", () => plant(farm));
  await test.step("spray", () => spray(farm));
  await test.step("scout an alert and share the finding with no signal", () =>
    scoutAnAlert(farm));
  await test.step("cut the corn", () => cutTheCorn(farm));
  await test.step("haul it with no signal, until the bin is full", () =>
    haul(farm));
  await test.step("compare the scale with the combine, and share it", () =>
    compareYields(farm));
  await test.step("empty the bin and start next season", () =>
    startNextSeason(farm, year));
});
