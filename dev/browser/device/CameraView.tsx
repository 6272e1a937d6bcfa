import type { CameraViewProps } from "@fencerow/app/device/pictures";
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { readSwitches } from "../switches";
import { paintCrop } from "./cropPicture";

const SCAN_EVERY_MS = 1000;

// Larger than the app keeps, as a real camera's photos are.
const SENSOR = { width: 1920, height: 2560 };

const photograph = (scene: number): string => {
  const canvas = Object.assign(document.createElement("canvas"), SENSOR);
  paintCrop(canvas, scene);
  return canvas.toDataURL("image/jpeg", 0.9);
};

export const CameraView = ({
  onReady,
  onQrCode,
  ref,
}: CameraViewProps): ReactElement => {
  const preview = useRef<HTMLCanvasElement>(null);
  const [scene, setScene] = useState(() => Date.now() % 1000);
  const start = useEffectEvent(() => onReady?.());
  const scan = useEffectEvent(() => {
    const { qrCode } = readSwitches();
    if (qrCode) onQrCode?.(qrCode);
  });

  useEffect(() => paintCrop(preview.current!, scene), [scene]);

  useEffect(() => {
    start();
    const timer = setInterval(() => scan(), SCAN_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      setScene(scene + 1);
      return photograph(scene);
    },
  }));

  return (
    <div style={{ flex: 1, position: "relative" }}>
      <canvas
        ref={preview}
        width={600}
        height={800}
        style={{
          position: "absolute",
          width: "100%",
          height: "100%",
          objectFit: "cover",
        }}
      />
    </div>
  );
};
