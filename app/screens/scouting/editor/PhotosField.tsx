import {
  MAX_PHOTOS,
  TOO_MANY_PHOTOS,
} from "@fencerow/core/records/observation";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { ButtonRow } from "../../../components/ButtonRow";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { Notice } from "../../../components/Notice";
import { shared } from "../../../constants/sharedStyles";
import { useDevice } from "../../../device/DeviceContext";
import { useServices } from "../../../hooks/useServices";
import { PhotoGrid } from "../photos/PhotoGrid";
import { CameraCover } from "./CameraCover";
import type { ObservationForm } from "./useObservationForm";

const PROBLEMS = {
  denied:
    "The camera isn't allowed. You can still add photos from the gallery.",
  broken: "The camera didn't work. You can still add photos from the gallery.",
  unreadable:
    "A photo couldn't be added. It may not be a picture, or the phone may be full.",
};

interface Props {
  form: ObservationForm;
  /** Runs first, since a phone short of memory kills the app when the camera or gallery opens. */
  beforeOpening: () => Promise<void>;
  /** Given the work of adding photos, so that Save can wait for it. */
  onAdding: (work: Promise<void>) => void;
  onRemoved: (key: string) => void;
}

export const PhotosField = ({
  form,
  beforeOpening,
  onAdding,
  onRemoved,
}: Props): ReactElement => {
  const { camera, gallery, settings } = useDevice();
  const { photos } = useServices();
  const photoKeys =
    useWatch({ control: form.control, name: "photoKeys" }) ?? [];
  const [cameraOpen, setCameraOpen] = useState(false);
  const [adding, setAdding] = useState(false);
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();
  const room = Math.max(0, MAX_PHOTOS - photoKeys.length);

  const change = (edit: (keys: string[]) => string[]): void =>
    form.setValue("photoKeys", edit(form.getValues("photoKeys") ?? []), {
      shouldDirty: true,
    });
  const fail = (why: keyof typeof PROBLEMS): void => {
    setCameraOpen(false);
    setProblem(why);
  };

  const stageEach = async (uris: string[]): Promise<void> => {
    setAdding(true);
    for (const uri of uris.slice(0, room)) {
      await photos.stage(uri).then(
        (key) => change((keys) => [...keys, key]),
        () => fail("unreadable"),
      );
    }
    setAdding(false);
  };
  const add = (uris: string[]): Promise<void> => {
    const work = stageEach(uris);
    onAdding(work);
    return work;
  };

  const open = async (source: "camera" | "gallery"): Promise<void> => {
    Keyboard.dismiss();
    setProblem(undefined);
    await beforeOpening();
    if (source === "gallery")
      await gallery.pick(room).then(add, () => fail("unreadable"));
    else if (await camera.askPermission()) setCameraOpen(true);
    else fail("denied");
  };

  const remove = (key: string): void => {
    change((keys) => keys.filter((other) => other !== key));
    onRemoved(key);
  };

  return (
    <FieldFrame
      label={`Photos (${photoKeys.length} of ${MAX_PHOTOS})`}
      problem={photoKeys.length > MAX_PHOTOS ? TOO_MANY_PHOTOS : undefined}
    >
      <View style={shared.stack}>
        {photoKeys.length > 0 && (
          <PhotoGrid photoKeys={photoKeys} onRemove={remove} />
        )}
        {problem && (
          <Notice
            tone="watch"
            action={
              problem === "denied"
                ? { label: "Settings", onPress: () => void settings.open() }
                : undefined
            }
          >
            {PROBLEMS[problem]}
          </Notice>
        )}
        <ButtonRow>
          <ActionButton
            look="outline"
            icon="camera-outline"
            label="Camera"
            disabled={adding || room === 0}
            onPress={() => void open("camera")}
          />
          <ActionButton
            look="outline"
            icon="image-multiple-outline"
            label="Gallery"
            busy={adding}
            disabled={room === 0}
            onPress={() => void open("gallery")}
          />
        </ButtonRow>
      </View>
      {cameraOpen && (
        <CameraCover
          count={photoKeys.length}
          onPhoto={(uri) => add([uri])}
          onFailure={() => fail("broken")}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
