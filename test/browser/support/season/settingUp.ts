import { polygonOf } from "@fencerow/core/geometry/rings";
import { newEmail } from "@fencerow/server/test/accounts";
import { geoJson } from "@fencerow/server/test/boundaryFiles";
import {
  openFromMore,
  openTab,
  pick,
  sees,
  signIn,
  tap,
  tapEach,
  type,
  words,
} from "../steps";
import { corners } from "./homeForty";

export const signUpAndJoin = async ({ server, manager, operator, scout }) => {
  await signIn(manager, server, newEmail());
  await tap(manager, "Create farm");
  await type(manager, {
    "Farm name": "Birch Creek",
    "Your name": "Farm manager",
  });
  await manager.getByRole("radio", { name: "Imperial" }).click();
  await tap(manager, "Create farm");
  await openFromMore(manager, "Team");
  const code = await words(manager, /^[A-Z\d]{6}$/).innerText();
  for (const [role, page] of Object.entries({
    Operator: operator,
    Scout: scout,
  })) {
    await signIn(page, server, newEmail());
    await tap(page, "Join farm");
    await type(page, { "Join code": code, "Your name": role });
    await page.getByRole("radio", { name: role }).click();
    await tap(page, "Join farm");
    await sees(page, "No fields yet");
  }
  await sees(manager, "3 members");
  await tap(manager, "Back");
};

/** Gives the year of their season. */
export const addFields = async ({ phones, manager }) => {
  await openTab(manager, "Fields");
  await sees(manager, "Add your first field");
  await phones.manager.goOffline();
  await tapEach(manager, "Add field", "Coordinates");
  await type(manager, {
    "Latitude, longitude": corners(-660, -660, 660, 660)
      .map(([lon, lat]) => `${lat.toFixed(7)}, ${lon.toFixed(7)}`)
      .join("\n"),
  });
  await tap(manager, "Add");
  await sees(manager, "40.0 ac · 4 points");
  await type(manager, { Name: "Home Forty" });
  await pick(manager, { Crop: "Corn" });
  const season = await manager
    .getByRole("combobox", { name: "Season" })
    .locator(":checked")
    .innerText();
  await tap(manager, "Save");
  await sees(manager, `Corn ${season} · 40.0 ac`);
  await tap(manager, "Back");
  await phones.manager.goOnline();

  await tap(manager, "Import");
  const shapes = geoJson({
    "East Eighty": polygonOf([corners(680, -1320, 2000, 1320)]),
    "Creek Twenty": polygonOf([corners(-660, 680, 660, 1340)]),
  });
  await phones.manager.pickFiles(
    [
      {
        name: "farm.geojson",
        mimeType: "application/json",
        buffer: Buffer.from(shapes),
      },
    ],
    () => tap(manager, "Choose a file"),
  );
  await pick(manager, { Crop: "Soybeans" });
  await tap(manager, "Import 2 fields");
  await sees(manager, "Soybeans · 80.0 ac", "Soybeans · 20.0 ac", "140.0 ac");
  return Number(season);
};
