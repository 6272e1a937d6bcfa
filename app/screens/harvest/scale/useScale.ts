import { READING_FRESH_FOR_MS } from "@fencerow/core/scale/capture";
import { createLineReader } from "@fencerow/core/scale/lines";
import { readScaleLine, type ScaleReading } from "@fencerow/core/scale/reading";
import { useEffect, useState } from "react";
import { useDevice } from "../../../device/DeviceContext";

export type ScaleLink =
  | { status: "connecting" | "silent" | "unreachable" | "lost" }
  | { status: "reading"; reading: ScaleReading; receivedAt: number };

/** Stays connected to a scale while the caller is mounted. */
export const useScale = (peripheralId: string): ScaleLink => {
  const { bluetooth } = useDevice();
  const [link, setLink] = useState<ScaleLink>({ status: "connecting" });

  useEffect(() => {
    const readLines = createLineReader();
    const connection = bluetooth.connect(peripheralId, {
      onBytes: (bytes) => {
        const line = readLines(bytes).at(-1);
        if (line)
          setLink({
            status: "reading",
            reading: readScaleLine(line),
            receivedAt: Date.now(),
          });
      },
      onLost: () => setLink({ status: "lost" }),
    });
    const opened = connection.then(
      (open) => {
        setLink((last) =>
          last.status === "connecting" ? { status: "silent" } : last,
        );
        return open;
      },
      () => setLink({ status: "unreachable" }),
    );
    return () => void opened.then((open) => open?.close());
  }, [bluetooth, peripheralId]);

  useEffect(() => {
    if (link.status !== "reading") return;
    const expiry = setTimeout(
      () => setLink({ status: "silent" }),
      READING_FRESH_FOR_MS,
    );
    return () => clearTimeout(expiry);
  }, [link]);

  return link;
};
