import type { BrowserContext } from "@playwright/test";

// Chromium's own notes on a refused or unanswered request, which the app is meant to handle.
const REQUEST_NOTES = /^(Failed to load resource|WebSocket connection to)/;

/** Notes every console error, uncaught exception, and request to anywhere but `origins`. */
export const watchForProblems = (
  context: BrowserContext,
  origins: string[],
  problems: string[],
) => {
  const hosts = origins.map((origin) => new URL(origin).host);
  const checkAddress = (address: string) => {
    if (
      /^(data|blob|about):/.test(address) ||
      hosts.includes(new URL(address).host)
    )
      return;
    problems.push(`Request to an outside address: ${address}`);
  };

  context.on("request", (request) => checkAddress(request.url()));
  context.on("page", (page) =>
    page.on("websocket", (socket) => checkAddress(socket.url())),
  );
  context.on("weberror", (failure) =>
    problems.push(
      `Uncaught: ${failure.error().stack || failure.error().message}`,
    ),
  );
  context.on("console", (message) => {
    if (message.type() === "error" && !REQUEST_NOTES.test(message.text()))
      problems.push(`Console error: ${message.text()}`);
  });
};
