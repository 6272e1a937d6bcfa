import type { ReactElement } from "react";
import { Notice } from "../../components/Notice";
import { useLiveLink } from "../../hooks/useLive";

export const LinkNotice = (): ReactElement | null =>
  useLiveLink() ? null : (
    <Notice tone="neutral" icon="access-point-off">
      Reconnecting. These are the last values received.
    </Notice>
  );
