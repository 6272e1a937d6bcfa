import { MAX_PHOTOS } from "@fencerow/core/records/observation";
import { type ReactElement, useRef, useState } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { Cover } from "../../../components/Cover";
import { useDevice } from "../../../device/DeviceContext";
import type { CameraHandle } from "../../../device/pictures";

interface Props {
  count: number;
  onPhoto: (uri: string) => Promise<void>;
  onFailure: () => void;
  onClose: () => void;
}

/** Stays open between photos, as a scout takes several of one plant. */
export const CameraCover = ({
  count,
  onPhoto,
  onFailure,
  onClose,
}: Props): ReactElement => {
  const { camera } = useDevice();
  const lens = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  const [taking, setTaking] = useState(false);

  const take = async (): Promise<void> => {
    setTaking(true);
    await lens.current?.takePhoto().then(onPhoto, onFailure);
    setTaking(false);
  };

  return (
    <Cover
      title="Camera"
      detail={`${count} of ${MAX_PHOTOS} photos`}
      closeLabel="Close camera"
      onClose={onClose}
      footer={
        <>
          <ActionButton
            large
            look="outline"
            label="Done"
            disabled={taking}
            onPress={onClose}
          />
          <ActionButton
            large
            icon="camera"
            label="Take photo"
            busy={taking}
            disabled={!ready || count >= MAX_PHOTOS}
            onPress={() => void take()}
          />
        </>
      }
    >
      <camera.View
        ref={lens}
        onReady={() => setReady(true)}
        onFailure={onFailure}
      />
    </Cover>
  );
};
