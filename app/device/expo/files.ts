import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { v4 as randomId } from "uuid";
import type { DocumentPicker, Files, StoredFile, UploadPart } from "../files";

const fileAt = (path: string): File => new File(Paths.document, path);

export const moveInto = (file: File, path: string): void => {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  file.moveSync(target, { overwrite: true });
};

const filesUnder = (directory: Directory, folder: string): StoredFile[] =>
  directory.list().flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    return entry instanceof Directory
      ? filesUnder(entry, path)
      : { path, size: entry.size, modifiedAt: entry.lastModified ?? 0 };
  });

// React Native's XMLHttpRequest, which axios uses, streams such a part from disk. Expo's fetch refuses it.
const partFor = (uri: string, name: string, type: string): UploadPart =>
  ({ uri, name, type }) as unknown as UploadPart;

export const files: Files = {
  exists: async (path) => fileAt(path).exists,
  readBytes: (path) => fileAt(path).bytes(),
  readText: (path) => fileAt(path).text(),
  readBase64: (path) => fileAt(path).base64(),
  write: async (path, content) => {
    const draft = new File(Paths.cache, randomId());
    draft.write(content);
    moveInto(draft, path);
  },
  remove: async (path) => {
    const directory = new Directory(Paths.document, path);
    const entry = directory.exists
      ? directory
      : fileAt(path.replace(/\/$/, ""));
    if (entry.exists) entry.delete();
  },
  list: async (folder) => {
    const directory = new Directory(Paths.document, folder);
    return directory.exists
      ? filesUnder(directory, folder.replace(/\/$/, ""))
      : [];
  },
  uri: async (path) => {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  uploadPart: async (path, mimeType) => {
    const file = fileAt(path);
    // Left to the upload, a missing file would look like having no signal.
    if (!file.exists) throw new Error(`There is no file at ${path}.`);
    return partFor(file.uri, file.name, mimeType);
  },
};

export const documents: DocumentPicker = {
  pick: async () => {
    const picked = (
      await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })
    ).assets?.[0];
    if (!picked) return null;
    const { uri, name } = picked;
    return {
      name,
      size: new File(uri).size,
      part: partFor(uri, name, "application/octet-stream"),
    };
  },
};
