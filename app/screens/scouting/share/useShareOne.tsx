import type { Observation } from "@fencerow/core/records/observation";
import type { PhotoSize } from "@fencerow/core/scouting/photoBudget";
import { Fragment, type ReactElement, useState } from "react";
import { View } from "react-native";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import type { ShareForm } from "../../../reports/scouting/scoutingExport";
import { SHARE_FORMS } from "./shareForms";
import { useScoutingExport } from "./useScoutingExport";

/** Share, then a form: two taps. Render `overlay` anywhere in the screen. */
export const useShareOne = (
  observation: Observation | undefined,
): { open: () => void; overlay: ReactElement } => {
  const exporter = useScoutingExport();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const shareAs = (form: ShareForm, photoSize?: PhotoSize): void => {
    close();
    if (observation)
      exporter.share({ observations: [observation], form, photoSize });
  };

  const overlay = (
    <>
      {choosing && observation && (
        <Sheet title="Share as" closeLabel="Cancel" onClose={close}>
          <View>
            {SHARE_FORMS.map(({ value, label, purpose, symbol }) => (
              <Fragment key={value}>
                <ListRow
                  icon={symbol}
                  title={label}
                  detail={purpose}
                  onPress={() => shareAs(value)}
                />
                {value === "pdf" && observation.photoKeys.length > 0 && (
                  <ListRow
                    icon="signal-cellular-1"
                    title="Small PDF"
                    detail="Smaller photos, for weak signal"
                    onPress={() => shareAs(value, "small")}
                  />
                )}
              </Fragment>
            ))}
          </View>
        </Sheet>
      )}
      {exporter.overlay}
    </>
  );
  return { open: () => setChoosing(true), overlay };
};
