import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { shared } from "../../constants/sharedStyles";
import type { CameraViewProps } from "../pictures";

export const BackCamera = ({
  onReady,
  onFailure,
  onQrCode,
  ref,
}: CameraViewProps): ReactElement => {
  const view = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => (await view.current!.takePictureAsync()).uri,
    }),
    [],
  );

  return (
    <CameraView
      ref={view}
      style={shared.fill}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
};
