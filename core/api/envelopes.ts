import { z } from "zod";

/** On every reply, as an ISO instant. It corrects a phone's clock and tells our replies from a captive portal's. */
export const SERVER_TIME_HEADER = "x-fencerow-time";

/** One page of a list. `cursor` as `?since=` gives the next page, and later only what changed. */
export interface ListPage<Item> {
  items: Item[];
  removed: string[];
  cursor: string;
  more: boolean;
}

export const listPageSchema = <Item>(
  item: z.ZodType<Item>,
): z.ZodType<ListPage<Item>> =>
  z.object({
    items: z.array(item),
    removed: z.array(z.string()),
    cursor: z.string(),
    more: z.boolean(),
  });

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each form field at fault. */
  fields: z.record(z.string(), z.string()).optional(),
});

/** Why something can't be done. Rules in `core` return one, so the form and the route say the same. */
export type Refusal = z.infer<typeof refusalSchema>;
