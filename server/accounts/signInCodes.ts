import { SIGN_IN_CODE } from "@fencerow/core/api/limits";
import { addMinutes } from "date-fns";
import type { Context } from "../context";
import { randomCode, sha256 } from "./secrets";
import { openSession } from "./sessions";

const hashOf = (email: string, code: string) => sha256(`${email} ${code}`);

/** False when the mail server would not take it. A code that was mailed ends the one before it. */
export const mailCode = async (
  { db, clock, mail, log }: Context,
  email: string,
): Promise<boolean> => {
  const code = randomCode("0123456789", 6);
  try {
    await mail.send({
      to: email,
      subject: "Your Fencerow sign-in code",
      text: [
        `Your Fencerow sign-in code is ${code}`,
        `It works once, for ${SIGN_IN_CODE.minutes} minutes.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join("\n\n"),
    });
  } catch (error) {
    log.error({ err: error }, "Mailing a sign-in code failed");
    return false;
  }
  const values = {
    codeHash: hashOf(email, code),
    tries: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE.minutes).toISOString(),
  };
  await db
    .insertInto("signInCodes")
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(values))
    .execute();
  return true;
};

/** Trades a right code for a token. The update locks the code's row, so guesses go one at a time. */
export const redeemCode = (
  { db, clock }: Context,
  email: string,
  code: string,
): Promise<string | null> =>
  db.transaction().execute(async (db) => {
    const stored = await db
      .updateTable("signInCodes")
      .set((column) => ({ tries: column("tries", "+", 1) }))
      .where("email", "=", email)
      .where("tries", "<", SIGN_IN_CODE.tries)
      .where("expiresAt", ">", clock.now().toISOString())
      .returning("codeHash")
      .executeTakeFirst();
    if (stored?.codeHash !== hashOf(email, code)) return null;
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    return openSession({ db, clock }, email);
  });
