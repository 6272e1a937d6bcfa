import { expect, test } from "./support/fixtures";

test("in a wide window, three clicks sign a test account in with its mailed code", async ({
  openApp,
}) => {
  const { page } = await openApp(null, { width: 1280 });
  const phone = page.frameLocator('iframe[title="Phone"]');

  await page.getByRole("button", { name: /^Scout/ }).click();
  await expect(phone.getByLabel("Email")).toHaveValue("scout@example.test");
  await phone.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("button", { name: /^Use \d{6}$/ }).click();
  await expect(phone.getByText("Create farm")).toBeVisible();
});

test("a console error, or a request to any server but the phone's own, is noted against the test", async ({
  server,
  openApp,
  problems,
}) => {
  const { page } = await openApp(null);
  // The phone's own server is its relay, so the server's direct address counts as elsewhere.
  await page.evaluate(
    async (url) => console.error((await fetch(url)).statusText),
    `${server.url}/health`,
  );

  await expect
    .poll(() => problems)
    .toEqual([
      `Request to an outside address: ${server.url}/health`,
      "Console error: OK",
    ]);
  problems.length = 0;
});
