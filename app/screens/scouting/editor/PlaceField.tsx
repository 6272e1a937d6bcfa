import { contains } from "@fencerow/core/geometry/measure";
import {
  boundsAround,
  type LonLat,
  pointOf,
} from "@fencerow/core/geometry/shapes";
import { USABLE_ACCURACY_M } from "@fencerow/core/scouting/guidance";
import { fieldAt, isBetterFix } from "@fencerow/core/scouting/placing";
import { placementText } from "@fencerow/core/scouting/wording";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { PickerField } from "../../../components/form/PickerField";
import { IconAction } from "../../../components/IconAction";
import { MapCorner } from "../../../components/map/MapCorner";
import { positionMark } from "../../../components/map/marks";
import { NoFieldsNotice } from "../../../components/NoFieldsNotice";
import { Notice } from "../../../components/Notice";
import { severityColour } from "../../../constants/severityTones";
import { palette, radius } from "../../../constants/theme";
import type { Fix } from "../../../device/location";
import { usePosition } from "../../../device/usePosition";
import { useChoices } from "../../../hooks/useChoices";
import { useFormat } from "../../../hooks/useFormat";
import { useRecord, useRecords } from "../../../hooks/useRecords";
import { NoPositionNotice } from "../NoPositionNotice";
import { ScoutingMap } from "../ScoutingMap";
import type { ObservationForm } from "./useObservationForm";

/** The field and the pin, from GPS or a long press. */
export const PlaceField = ({
  form,
}: {
  form: ObservationForm;
}): ReactElement => {
  const { control, setValue } = form;
  const format = useFormat();
  const [fieldId, alertId, lon, lat, accuracyM = null, severity] = useWatch({
    control,
    name: ["fieldId", "alertId", "lon", "lat", "accuracyM", "severity"],
  });
  const { errors } = useFormState({ control, name: "lat" });
  const fields = useRecords("fields");
  const choices = useChoices("fields", fieldId);
  const field = useRecord("fields", fieldId);
  const alert = useRecord("alerts", alertId);
  const point: LonLat | undefined = lat === undefined ? undefined : [lon, lat];
  const position = usePosition({
    prompt: useState(!point)[0],
    enabled: useIsFocused(),
  });
  const [following, setFollowing] = useState<{
    since: number;
    fix?: Fix;
  } | null>(() => (point ? null : { since: Date.now() }));

  // A pin that GPS put there by itself is not work to be guarded.
  const place = (
    at: LonLat,
    accuracy: number | null,
    byUser: boolean,
  ): void => {
    const options = {
      shouldDirty: byUser,
      shouldValidate: form.formState.isSubmitted,
    };
    setValue("lon", at[0], options);
    setValue("lat", at[1], options);
    setValue("accuracyM", accuracy, options);
    const around = !fieldId && fieldAt(fields, at);
    if (around) setValue("fieldId", around.id, options);
  };
  const placeAtFix = (fix: Fix, since: number, byUser: boolean): void => {
    setFollowing({ since, fix });
    place(pointOf(fix), fix.accuracyM ?? USABLE_ACCURACY_M, byUser);
  };
  const consider = useEffectEvent((fix: Fix) => {
    if (following && isBetterFix(fix, following.fix, following.since)) {
      placeAtFix(fix, following.since, false);
    }
  });
  const { fix } = position;
  useEffect(() => void (fix && consider(fix)), [fix]);

  const frame = boundsAround(field ? [field] : fields, point && [point]);
  const outside = point && field && !contains(field.boundary, point);
  const actualField = outside && !alert ? fieldAt(fields, point) : undefined;

  return (
    <>
      <NoFieldsNotice />
      {!alert && (
        <PickerField
          control={control}
          name="fieldId"
          label="Field"
          choices={choices}
        />
      )}
      <FieldFrame
        label={alert && field ? `Location in ${field.name}` : "Location"}
        problem={errors.lat && "Place a pin: press and hold the map."}
        hint={
          point &&
          `${format.coordinates({ lat, lon })} · ${placementText({ accuracyM }, format)}\nPress and hold the map to move the pin.`
        }
      >
        <ScoutingMap
          title="Location of the observation"
          style={styles.map}
          field={field}
          alert={alert}
          frame={frame}
          outlines={(field ? [field] : fields).map(
            ({ id, boundary, name }) => ({
              id,
              boundary,
              label: field ? undefined : name,
            }),
          )}
          position={following ? null : positionMark(fix)}
          pins={
            point && [
              {
                id: "pin",
                point,
                name: "The observation's pin",
                colour: severity ? severityColour(severity) : palette.primary,
              },
            ]
          }
          onLongPress={(at) => {
            setFollowing(null);
            place(at, null, true);
          }}
        >
          {fix && (
            <MapCorner at="topRight">
              <IconAction
                floating
                icon="crosshairs-gps"
                label="Use my position"
                onPress={() => placeAtFix(fix, Date.now(), true)}
              />
            </MapCorner>
          )}
        </ScoutingMap>
      </FieldFrame>
      {!point && !fix && (
        <NoPositionNotice
          position={position}
          instead="Press and hold the map to place a pin."
        />
      )}
      {outside && (
        <Notice
          tone="watch"
          action={
            actualField && {
              label: "Switch",
              onPress: () =>
                setValue("fieldId", actualField.id, { shouldDirty: true }),
            }
          }
        >
          The pin is outside {field.name}
          {actualField && `, in ${actualField.name}`}.
        </Notice>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 190, borderRadius: radius.panel },
});
