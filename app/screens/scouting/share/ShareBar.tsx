import { choicesOf } from "@fencerow/core/labels/labels";
import type { Observation } from "@fencerow/core/records/observation";
import type { PhotoSize } from "@fencerow/core/scouting/photoBudget";
import { shareRefusal } from "@fencerow/core/scouting/shareLimits";
import { countPhotos } from "@fencerow/core/scouting/summary";
import { type ReactElement, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { ChipMenu } from "../../../components/ChipMenu";
import { Notice } from "../../../components/Notice";
import { Segments } from "../../../components/Segments";
import { shared } from "../../../constants/sharedStyles";
import { TOUCH_TARGET } from "../../../constants/theme";
import { usePreference } from "../../../hooks/useKept";
import type { ShareForm } from "../../../reports/scouting/scoutingExport";
import { SHARE_FORMS } from "./shareForms";
import { useScoutingExport } from "./useScoutingExport";

const PHOTO_SIZES = { standard: "Standard size", small: "Small size" };

/** The foot of the share screen: which form, then Preview and Share. */
export const ShareBar = ({
  observations,
}: {
  observations: readonly Observation[];
}): ReactElement => {
  const { share, preview, overlay } = useScoutingExport();
  const [form, setForm] = useState<ShareForm>("pdf");
  const [photoSize, setPhotoSize] = usePreference<PhotoSize>(
    "reportPhotoSize",
    "standard",
  );
  const order = { observations, form, photoSize };
  const photos = countPhotos(observations);
  const refusal = shareRefusal(form, observations);
  const disabled = observations.length === 0 || refusal !== null;

  return (
    <>
      <View style={styles.options}>
        {refusal ? (
          <Notice tone="watch">{refusal.message}</Notice>
        ) : (
          <View style={[shared.spread, styles.purpose]}>
            <Text style={[shared.detail, shared.fill]}>
              {SHARE_FORMS.find(({ value }) => value === form)?.purpose}
            </Text>
            {form === "pdf" && photos > 0 && (
              <ChipMenu
                label="Photos"
                choices={choicesOf(PHOTO_SIZES)}
                value={photoSize}
                onChange={setPhotoSize}
              />
            )}
          </View>
        )}
        <Segments
          label="Format"
          choices={SHARE_FORMS}
          value={form}
          onChange={setForm}
        />
      </View>
      <ActionButton
        look="outline"
        label="Preview"
        disabled={disabled}
        onPress={() => preview(order)}
      />
      <ActionButton
        icon="share-variant"
        label="Share"
        disabled={disabled}
        onPress={() => share(order)}
      />
      {overlay}
    </>
  );
};

const styles = StyleSheet.create({
  options: { width: "100%", gap: 6 },
  purpose: { minHeight: TOUCH_TARGET },
});
