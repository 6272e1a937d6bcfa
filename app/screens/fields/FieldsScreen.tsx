import { choicesOf } from "@fencerow/core/labels/labels";
import { nameOrder } from "@fencerow/core/labels/nameOrder";
import { worstAlertFirst } from "@fencerow/core/scouting/alerts";
import { HOUR_MS } from "@fencerow/core/units/dates";
import { createSelector } from "@reduxjs/toolkit";
import { least, rollup, sort, sum } from "d3-array";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { PageHeading } from "../../components/PageHeading";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { Stats } from "../../components/Stats";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useCan } from "../../hooks/useMembership";
import { useNow } from "../../hooks/useNow";
import { usePhoneState } from "../../hooks/usePhoneState";
import { useRecords } from "../../hooks/useRecords";
import { useStack } from "../../navigation/useStack";
import { selectList } from "../../store/records";
import { FarmMap } from "./FarmMap";
import { FieldRow } from "./FieldRow";
import { HEALTH_ORDER } from "./health";

const VIEWS = choicesOf({ list: "List", map: "Map" });

const selectOpenAlerts = createSelector(
  [selectList.alerts.all, selectList.fields.present],
  (alerts, fields) => {
    const fieldIds = new Set(fields.map(({ id }) => id));
    return alerts.filter(
      ({ status, fieldId }) => status === "open" && fieldIds.has(fieldId),
    );
  },
);

export const FieldsScreen = (): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const canEdit = useCan("fields.edit");
  const today = format.calendarDate(useNow(HOUR_MS));
  const [view, setView] = useState<"list" | "map">("list");

  const unsorted = useRecords("fields");
  const fields = useMemo(
    () =>
      sort(
        unsorted,
        ({ healthStatus }) => HEALTH_ORDER[healthStatus],
        ({ name }) => nameOrder(name),
      ),
    [unsorted],
  );
  const open = usePhoneState(selectOpenAlerts, shallowEqual);
  const worstOf = useMemo(
    () =>
      rollup(
        open,
        (ofField) => least(ofField, worstAlertFirst),
        ({ fieldId }) => fieldId,
      ),
    [open],
  );

  const hasFields = fields.length > 0;
  const showsMap = hasFields && view === "map";
  const summary = hasFields && (
    <Card style={styles.summary}>
      <Stats
        items={[
          {
            value: format.number(fields.length),
            caption: fields.length === 1 ? "field" : "fields",
          },
          {
            value: format.area(sum(fields, ({ areaHa }) => areaHa)),
            caption: "in all",
          },
          {
            value: format.number(open.length),
            caption: open.length === 1 ? "open alert" : "open alerts",
            tone: open.length > 0 ? "alert" : undefined,
            onPress: () => stack.navigate("Scouting"),
          },
        ]}
      />
    </Card>
  );

  return (
    <Screen
      scroll={false}
      footer={
        canEdit && (
          <>
            <ActionButton
              look="outline"
              icon="file-import-outline"
              label="Import"
              onPress={() => stack.navigate("ImportBoundaries")}
            />
            <ActionButton
              icon="plus"
              label="Add field"
              onPress={() => stack.navigate("FieldEditor", {})}
            />
          </>
        )
      }
    >
      <View style={[styles.top, showsMap && styles.aboveMap]}>
        <PageHeading title="Fields">
          {hasFields && (
            <Segments
              label="Show fields as"
              choices={VIEWS}
              value={view}
              onChange={setView}
              style={styles.views}
            />
          )}
        </PageHeading>
      </View>
      {showsMap ? (
        <FarmMap fields={fields} alerts={open} />
      ) : (
        <RecordList
          kinds={["fields"]}
          data={fields}
          header={summary}
          renderItem={(field) => (
            <FieldRow
              field={field}
              alert={worstOf.get(field.id)}
              today={today}
            />
          )}
          empty={
            canEdit
              ? {
                  icon: "texture-box",
                  title: "Add your first field",
                  message:
                    "Draw it on the map, walk its edge, or import the boundaries that you already have.",
                }
              : {
                  icon: "texture-box",
                  title: "No fields yet",
                  message: "They appear here once a manager has added them.",
                }
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: {
    paddingHorizontal: space.page,
    paddingTop: 12,
    marginBottom: space.tight,
  },
  aboveMap: { marginBottom: space.between },
  views: { minWidth: 160 },
  summary: { paddingVertical: 8 },
});
