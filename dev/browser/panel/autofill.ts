const WAIT_MS = 100;
const TRIES = 150;

/** Types into one of the phone's text boxes once it shows, as a keyboard's suggestion does. */
export const autofill = async (
  frame: () => HTMLIFrameElement | null,
  purpose: "email" | "one-time-code",
  text: string,
): Promise<HTMLInputElement | null> => {
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const page = frame()?.contentDocument;
    const box = page?.querySelector<HTMLInputElement>(
      `input[autocomplete="${purpose}"]`,
    );
    if (page && box) {
      box.focus();
      box.select();
      page.execCommand("insertText", false, text);
      return box;
    }
    await new Promise((resolve) => setTimeout(resolve, WAIT_MS));
  }
  return null;
};
