import { addCalendarDays } from "@fencerow/core/units/dates";
import { createImageWriter } from "./imageWriter";
import { judgeDay, readDay } from "./judgeDay";
import type { Run } from "./run";
import { byDistrict, survey } from "./survey";
import { dueWatches } from "./watches";

const DAYS_BACK = 45;

/** Gives each newly drawn field its latest clear image, while detection works through the year from its start. */
export const preview = async (run: Run): Promise<void> => {
  const { db, farm, today } = run;
  const due = await dueWatches(db, farm.id);
  for (const watches of byDistrict(due.filter((watch) => !watch.checkedAt))) {
    const writer = createImageWriter(run);
    const sites = await survey(
      run,
      watches,
      addCalendarDays(today, -DAYS_BACK),
    );
    for (const site of sites) {
      for (const date of [...site.scenes.keys()].sort().reverse()) {
        const reading = await readDay(site, date, today);
        const { image } = (await judgeDay(site, reading, null)).day;
        await writer.add({
          image: { ...image, provisional: true },
          findings: [],
        });
        if (!image.cloudy) break;
      }
    }
    await writer.finish();
  }
};
