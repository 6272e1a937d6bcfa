import { type ReactElement, useEffect, useState } from "react";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { useCan } from "../../hooks/useMembership";

export const NotificationsNotice = (): ReactElement | null => {
  const { notifications, foreground, settings } = useDevice();
  const getsAlerts = useCan("alerts.notify");
  const [allowed, setAllowed] = useState(true);
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    const check = (): void => void notifications.isAllowed().then(setAllowed);
    check();
    return foreground.onChange(check);
  }, [notifications, foreground]);

  const ask = async (): Promise<void> => {
    const given = await notifications.askPermission();
    setAllowed(given);
    setRefused(!given);
  };

  if (allowed || !getsAlerts) return null;
  return (
    <Notice
      icon="bell-off-outline"
      action={
        refused
          ? { label: "Settings", onPress: () => void settings.open() }
          : { label: "Turn on", onPress: () => void ask() }
      }
    >
      Notifications of new alerts are off.
    </Notice>
  );
};
