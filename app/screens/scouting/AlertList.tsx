import { ALERT_STATUS_LABELS, choicesOf } from "@fencerow/core/labels/labels";
import type { AlertStatus } from "@fencerow/core/records/alert";
import { alertsToList } from "@fencerow/core/scouting/alerts";
import { type ReactElement, useMemo, useState } from "react";
import { ChipGroup } from "../../components/ChipGroup";
import { RecordList } from "../../components/RecordList";
import { useRecords, useRecordsById } from "../../hooks/useRecords";
import { AlertCard } from "./AlertCard";
import { NotificationsNotice } from "./NotificationsNotice";

const WHEN_EMPTY: Record<AlertStatus, string> = {
  open: "Each clear satellite image is compared with the one before. A drop in crop health will show here.",
  scouted: "An alert moves here when someone records an observation from it.",
  dismissed: "Alerts that need no visit are kept here.",
};

export const AlertList = (): ReactElement => {
  const alerts = useRecords("alerts");
  const fields = useRecordsById("fields");
  const [status, setStatus] = useState<AlertStatus>("open");
  const listed = useMemo(
    () => alertsToList(alerts, status, (id) => fields[id]),
    [alerts, status, fields],
  );
  return (
    <RecordList
      kinds={["alerts", "fields"]}
      data={listed}
      renderItem={(alert) => (
        <AlertCard alert={alert} fieldName={fields[alert.fieldId]?.name} />
      )}
      header={
        <>
          <ChipGroup
            label="Alert status"
            choices={choicesOf(ALERT_STATUS_LABELS)}
            value={status}
            onChange={setStatus}
          />
          <NotificationsNotice />
        </>
      }
      empty={{
        icon: "satellite-variant",
        title: `No ${status} alerts`,
        message: WHEN_EMPTY[status],
      }}
    />
  );
};
