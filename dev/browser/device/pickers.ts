import type { DocumentPicker } from "@fencerow/app/device/files";
import type { Gallery } from "@fencerow/app/device/pictures";

const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const gallery: Gallery = {
  pick: async (limit) =>
    (await chooseFiles("image/*", true))
      .slice(0, limit)
      .map((file) => URL.createObjectURL(file)),
};

export const documents: DocumentPicker = {
  pick: async () => {
    const [file] = await chooseFiles("", false);
    return file ? { name: file.name, size: file.size, part: file } : null;
  },
};
