import { recordsMigration } from "./001-records";
import { accountsMigration } from "./002-accounts";
import { farmsMigration } from "./003-farms";
import { fieldsMigration } from "./004-fields";
import { machinesMigration } from "./005-machines";
import { jobsMigration } from "./006-jobs";
import { telemetryMigration } from "./007-telemetry";
import { imageryMigration } from "./008-imagery";
import { alertsMigration } from "./009-alerts";
import { observationsMigration } from "./010-observations";
import { mediaMigration } from "./011-media";
import { binsMigration } from "./012-bins";
import { loadsMigration } from "./013-loads";
import { weatherMigration } from "./014-weather";
import { marketsMigration } from "./015-markets";

/** SQL scripts, each run once, in the order of their names. */
export const MIGRATIONS: Record<string, string> = {
  "001-records": recordsMigration,
  "002-accounts": accountsMigration,
  "003-farms": farmsMigration,
  "004-fields": fieldsMigration,
  "005-machines": machinesMigration,
  "006-jobs": jobsMigration,
  "007-telemetry": telemetryMigration,
  "008-imagery": imageryMigration,
  "009-alerts": alertsMigration,
  "010-observations": observationsMigration,
  "011-media": mediaMigration,
  "012-bins": binsMigration,
  "013-loads": loadsMigration,
  "014-weather": weatherMigration,
  "015-markets": marketsMigration,
};
