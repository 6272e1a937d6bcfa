import type { Printer, Sharing } from "@fencerow/app/device/sharing";
import { callWorkbench } from "../workbenchClient";
import { files } from "./files";

const download = (content: Blob, name: string): void =>
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(content),
    download: name,
  }).click();

export const share: Sharing = {
  file: async (path, mimeType) =>
    download(await files.uploadPart(path, mimeType), path.replace(/.*\//, "")),
  text: async (message) =>
    download(new Blob([message], { type: "text/plain" }), "message.txt"),
};

export const printer: Printer = {
  toPdf: async (html, paper) =>
    new Uint8Array(
      await (await callWorkbench("/print", { html, paper })).arrayBuffer(),
    ),
};
