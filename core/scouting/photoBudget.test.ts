import { expect, test } from "vitest";
import { fitPhoto, photoAllowance } from "./photoBudget";

const squarePhoto = (bytesPerPixel) => async (edge) => ({
  width: edge,
  height: edge,
  base64: Buffer.alloc(600 + Math.ceil(edge * edge * bytesPerPixel)).toString(
    "base64",
  ),
});

test.each([1, 10, 60, 300, 500])(
  "%i of the noisiest photos keep the HTML under 20 MB beside 5 MB of maps",
  async (count) => {
    const allowance = photoAllowance("standard", count, 5e6);
    const { base64 } = await fitPhoto(allowance, squarePhoto(0.7));
    expect(5e6 + base64.length * count).toBeLessThan(20e6);
    expect(base64.length * 0.75).toBeLessThanOrEqual(250_000);
  },
);
