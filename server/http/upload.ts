import multipart from "@fastify/multipart";
import { MB } from "@fencerow/core/api/limits";
import type { FastifyRequest } from "fastify";
import type { Api } from "./api";
import { invalid, tooLarge } from "./refusals";

export interface Upload {
  filename: string;
  bytes: Buffer;
  /** The form's other parts. */
  fields: Record<string, unknown>;
}

/** For one area's scope, since the plugin adds work to every request in it. */
export const acceptUploads = (scope: Api): void => {
  scope.register(multipart, {
    limits: { files: 1, fields: 5, fieldSize: 1024 },
  });
};

/** Reads a multipart form with one file, whatever the order of its parts. */
export const readUpload = async (
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> => {
  const fields: Upload["fields"] = {};
  let file: Omit<Upload, "fields"> | undefined;
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes },
    })) {
      if (part.type === "field") fields[part.fieldname] = part.value;
      else file = { filename: part.filename, bytes: await part.toBuffer() };
    }
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw tooLarge(
        `The file can be ${Math.round(maxBytes / MB)} MB at most.`,
      );
    }
    file = undefined;
  }
  if (!file) {
    throw invalid([
      { field: "file", message: "Send one whole file as a multipart form." },
    ]);
  }
  return { ...file, fields };
};
