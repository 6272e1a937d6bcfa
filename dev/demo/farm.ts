import type { Profile } from "@fencerow/core/api/account";
import type { Farm } from "@fencerow/core/records/farm";
import type { Role } from "@fencerow/core/records/member";
import {
  addCalendarDays,
  calendarDateIn,
  instantAt,
} from "@fencerow/core/units/dates";
import { TEST_ACCOUNTS } from "./accounts";
import { type Call, callerAt } from "./client";
import { type Site, siteOn } from "./site";

export interface SeedOptions {
  url: string;
  /** The newest sign-in code mailed to an address. */
  readCode: (email: string) => string | undefined;
  startDay: Date;
}

export interface DemoFarm extends Record<Role, Call>, Site {
  url: string;
  startDay: Date;
  operatorId: string;
  /** The calendar date so many days from the start. */
  dateOn: (day: number) => string;
  /** Epoch milliseconds of a local clock time on that date. */
  timeOn: (day: number, clock: string) => number;
}

export const foundFarm = async ({
  url,
  readCode,
  startDay,
}: SeedOptions): Promise<DemoFarm> => {
  const site = siteOn(startDay);
  const signIn = async (role: Role): Promise<Call> => {
    const { email } = TEST_ACCOUNTS[role];
    await callerAt(url)("POST", "/auth/code", { email });
    const { token } = await callerAt(url)<{ token: string }>(
      "POST",
      "/auth/sign-in",
      { email, code: readCode(email) },
    );
    return callerAt(url, token);
  };

  const manager = await signIn("manager");
  const { joinCode } = await manager<Farm>("POST", "/farms", {
    name: "Birch Creek Farm",
    units: "metric",
    timeZone: site.timeZone,
    displayName: TEST_ACCOUNTS.manager.displayName,
  });
  const join = async (role: Role): Promise<Call> => {
    const call = await signIn(role);
    await call("POST", "/farms/join", {
      joinCode,
      role,
      displayName: TEST_ACCOUNTS[role].displayName,
    });
    return call;
  };
  const operator = await join("operator");
  const dateOn = (day: number): string =>
    addCalendarDays(calendarDateIn(startDay, site.timeZone), Math.round(day));

  return {
    ...site,
    url,
    startDay,
    manager,
    operator,
    scout: await join("scout"),
    operatorId: (await operator<Profile>("GET", "/me")).member!.id,
    dateOn,
    timeOn: (day, clock) =>
      Date.parse(instantAt(dateOn(day), clock, site.timeZone)),
  };
};
