import type { LoadInput, loadInputSchema } from "@fencerow/core/records/load";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";

export type LoadForm = UseFormReturn<
  z.input<typeof loadInputSchema>,
  unknown,
  LoadInput
>;
