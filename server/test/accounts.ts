import { randomUUID } from "node:crypto";
import type { Farm } from "@fencerow/core/records/farm";
import type { Member } from "@fencerow/core/records/member";
import type { Mail } from "../mail/mailer";
import { apiClient, type ApiClient } from "./client";

export interface TestUser extends ApiClient {
  email: string;
  token: string;
}

export interface TestMember extends TestUser {
  member: Member;
  farm: Farm;
}

export const newEmail = () => `${randomUUID()}@example.test`;

/** Signs people up through the real routes, reading their codes from `mailbox`. */
export const accountsAt = (
  url: string,
  mailbox: Pick<Mail, "to" | "text">[],
) => {
  const stranger = apiClient(url);

  const codeFor = (email: string) =>
    mailbox
      .findLast(({ to }) => to === email)
      ?.text.match(/code is (\d{6})/)?.[1];

  const signUp = async (email = newEmail()): Promise<TestUser> => {
    await stranger.ok("POST", "/auth/code", { email });
    const { token } = await stranger.ok("POST", "/auth/sign-in", {
      email,
      code: codeFor(email),
    });
    return { ...apiClient(url, token), email, token };
  };

  const asMember = async (user: TestUser): Promise<TestMember> => {
    const { member, farm } = await user.ok("GET", "/me");
    return { ...user, member, farm };
  };

  /** The manager of a new farm. */
  const newManager = async (settings: object = {}) => {
    const user = await signUp();
    await user.ok("POST", "/farms", {
      name: "Test farm",
      units: "metric",
      timeZone: "America/Chicago",
      displayName: "Farm manager",
      ...settings,
    });
    return asMember(user);
  };

  const join = async (manager: ApiClient, role: "operator" | "scout") => {
    const user = await signUp();
    const { joinCode } = await manager.ok("GET", "/farm");
    const displayName = role === "operator" ? "Operator" : "Scout";
    await user.ok("POST", "/farms/join", { joinCode, role, displayName });
    return asMember(user);
  };

  /** A new farm with one member in each role. */
  const newTeam = async (settings: object = {}) => {
    const manager = await newManager(settings);
    return {
      manager,
      operator: await join(manager, "operator"),
      scout: await join(manager, "scout"),
    };
  };

  return { stranger, codeFor, signUp, newManager, join, newTeam };
};
