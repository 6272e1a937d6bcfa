import type { TestUser } from "@fencerow/server/test/accounts";
import { jobValues, moveJob, startJob } from "@fencerow/server/test/machines";
import { fieldValues, loadValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import type { Phone } from "./phone";
import { button, openTab } from "./steps";

/** A finished 79.7 ha corn field with a load for each weight, all at 20% moisture. */
export const harvest = async (
  manager: TestUser,
  name: string,
  loadsT: number[],
  ...jobs: object[]
) => {
  const field = await manager.create("fields", fieldValues({ name }));
  for (const [index, tonnes] of loadsT.entries()) {
    await manager.create(
      "loads",
      loadValues(field.id, tonnes * 1000, {
        moisturePct: 20,
        ticket: `${name[0]}${index + 1}`,
      }),
    );
  }
  for (const job of jobs)
    await moveJob(
      manager,
      await startJob(manager, jobValues(field.id, job)),
      "done",
    );
  return field;
};

export const rowOf = (page: Page, name: string) =>
  button(page, new RegExp(`^${name} weighed `));

export const openHarvest = async (opening: Promise<Phone>) => {
  const phone = await opening;
  await openTab(phone.page, "Harvest");
  return phone;
};

export const share = async ({ page, catchShare }: Phone, form: string) => {
  await button(page, "Share").click();
  return catchShare(() => button(page, new RegExp(`^${form}`)).click());
};
