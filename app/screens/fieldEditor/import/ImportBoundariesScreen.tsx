import {
  IMPORT_LIMITS,
  type ImportedShape,
  importedShapesSchema,
} from "@fencerow/core/api/boundaries";
import { MB } from "@fencerow/core/api/limits";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { Skeleton } from "../../../components/Skeleton";
import { useDevice } from "../../../device/DeviceContext";
import { useServices } from "../../../hooks/useServices";
import { useOffline } from "../../../hooks/useSyncState";
import { refusalOf } from "../../../services/failures";
import { ImportPreview } from "./ImportPreview";

const { fileMb } = IMPORT_LIMITS;

export const ImportBoundariesScreen = (): ReactElement => {
  const { documents } = useDevice();
  const { api } = useServices();
  const offline = useOffline();
  const [shapes, setShapes] = useState<ImportedShape[]>();
  const [reading, setReading] = useState(false);
  const [problem, setProblem] = useState<string>();

  const chooseFile = async (): Promise<void> => {
    try {
      const file = await documents.pick();
      if (!file) return;
      if (file.size > fileMb * MB)
        return setProblem(
          `${file.name} is over ${fileMb} MB. Export fewer fields at a time.`,
        );
      setProblem(undefined);
      setReading(true);
      const body = new FormData();
      body.append("file", file.part);
      const reply = await api.call(
        { method: "POST", path: "/boundaries", body },
        importedShapesSchema,
      );
      setShapes(reply.items);
    } catch (error) {
      setProblem(refusalOf(error).message);
    } finally {
      setReading(false);
    }
  };

  if (shapes)
    return (
      <ImportPreview
        shapes={shapes}
        onChooseAgain={() => setShapes(undefined)}
      />
    );

  return (
    <Screen
      title="Import boundaries"
      footer={
        <ActionButton
          icon="folder-open-outline"
          label="Choose a file"
          busy={reading}
          disabled={offline}
          onPress={chooseFile}
        />
      }
    >
      {offline && (
        <Notice tone="watch">
          Reading a file needs signal. You can still draw or walk a field.
        </Notice>
      )}
      {problem && <Notice tone="alert">{problem}</Notice>}
      {reading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="file-import-outline"
          title="Bring in your fields"
          message={`Choose a zipped shapefile, KML, KMZ or GeoJSON of up to ${fileMb} MB from your monitor or farm software. You pick which shapes to keep before anything is saved.`}
        />
      )}
    </Screen>
  );
};
