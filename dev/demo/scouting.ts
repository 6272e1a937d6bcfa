import type { ListPage } from "@fencerow/core/api/envelopes";
import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import { localPlane } from "@fencerow/core/geometry/localPlane";
import type { Point } from "@fencerow/core/geometry/shapes";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Role } from "@fencerow/core/records/member";
import type { Category } from "@fencerow/core/records/observation";
import { least, range } from "d3-array";
import type { Call } from "./client";
import type { DemoFarm } from "./farm";
import type { Plantings } from "./fields";
import { drawPicture } from "./pictures";
import type { PlotName } from "./plots";

interface Finding {
  field: PlotName;
  by: Role;
  day: number;
  category: Category;
  severity: number;
  photos: number;
  note: string;
  /** Metres east and north of the field's middle, or the zone of its first alert. */
  at: Point | "alert";
}

const FINDINGS: Finding[] = [
  {
    field: "Slough Quarter",
    by: "scout",
    day: -1,
    category: "disease",
    severity: 4,
    photos: 4,
    at: "alert",
    note: "Long grey lesions on the lower leaves, up to the ear leaf in places. Roughly a third of the plants in the hollow; clean 30 m out.",
  },
  {
    field: "Slough Quarter",
    by: "scout",
    day: -1,
    category: "weeds",
    severity: 3,
    photos: 2,
    at: [-120, 150],
    note: "Pigweed escapes, 10 to 15 cm tall, where the sprayer turned.",
  },
  {
    field: "Slough Quarter",
    by: "operator",
    day: -5,
    category: "water",
    severity: 1,
    photos: 1,
    at: [140, 110],
    note: "The wet spot has nearly drained. It will carry the sprayer.",
  },
  {
    field: "Pivot",
    by: "manager",
    day: -4,
    category: "nutrient",
    severity: 3,
    photos: 2,
    at: [-150, -90],
    note: "Lower leaves yellowing from the tip along the midrib on the sandy rise. Looks short of nitrogen.",
  },
  {
    field: "Creek Bend",
    by: "scout",
    day: -3,
    category: "insects",
    severity: 2,
    photos: 2,
    at: [-180, -160],
    note: "Grasshoppers moving in from the creek bank. About 8% of the leaf gone in the first 20 rows.",
  },
  {
    field: "Creek Bend",
    by: "scout",
    day: -3,
    category: "weeds",
    severity: 5,
    photos: 1,
    at: [190, 120],
    note: "A dense patch that lived through the first spray. Take a sample for a resistance test.",
  },
  {
    field: "Middle Quarter",
    by: "scout",
    day: -9,
    category: "insects",
    severity: 1,
    photos: 1,
    at: [120, -200],
    note: "A few chewed leaves. Well under the threshold.",
  },
  {
    field: "Mill Pond",
    by: "operator",
    day: -4,
    category: "other",
    severity: 2,
    photos: 0,
    at: [-60, 70],
    note: "Large stone, flagged. Pick it before drilling.",
  },
];

const uploadPicture = async (
  call: Call,
  category: Category,
  number: number,
): Promise<string> => {
  const form = new FormData();
  form.set(
    "file",
    new Blob([new Uint8Array(await drawPicture(category, number))], {
      type: "image/jpeg",
    }),
    "photo.jpg",
  );
  return (await call<{ key: string }>("POST", "/media", form)).key;
};

export const walkFields = async (
  farm: DemoFarm,
  fields: Plantings,
): Promise<void> => {
  const alerts = (
    await farm.manager<ListPage<HealthAlert>>("GET", "/alerts?status=open")
  ).items;
  let pictures = 0;
  for (const [
    index,
    { field, by, day, photos, at, ...finding },
  ] of FINDINGS.entries()) {
    const { fieldId, boundary } = fields[field];
    const alert =
      at === "alert"
        ? least(
            alerts.filter((each) => each.fieldId === fieldId),
            (each) => each.imageDate,
          )
        : undefined;
    const [lon, lat] = localPlane(innerPoint(alert?.zone ?? boundary)).toLonLat(
      at === "alert" ? [0, 0] : at,
    );
    await farm[by]("POST", "/observations", {
      ...finding,
      fieldId,
      alertId: alert?.id,
      lon,
      lat,
      accuracyM: by === "manager" ? null : 3 + (index % 4),
      photoKeys: await Promise.all(
        range(photos).map(() =>
          uploadPicture(farm[by], finding.category, pictures++),
        ),
      ),
      createdAt: new Date(
        farm.timeOn(day, `16:${10 + index * 6}`),
      ).toISOString(),
    });
  }
};
