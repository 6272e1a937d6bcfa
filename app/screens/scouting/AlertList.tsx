import { ALERT_STATUS_LABELS, choicesOf } from "@fencerow/core/labels/labels";
import type { AlertStatus } from "@fencerow/core/records/alert";
import { alertsToList } from "@fencerow/core/scouting/alerts";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { RecordList } from "../../components/RecordList";
import { shared } from "../../constants/sharedStyles";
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
          <View role="radiogroup" aria-label="Alert status" style={shared.wrap}>
            {choicesOf(ALERT_STATUS_LABELS).map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={value === status}
                onPress={() => setStatus(value)}
              />
            ))}
          </View>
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
