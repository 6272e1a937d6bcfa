import "@expo/metro-runtime";
import { Fencerow } from "@fencerow/app/Fencerow";
import { registerRootComponent } from "expo";
import { createBrowserDevice } from "./device/browserDevice";
import { NotificationBanner } from "./device/NotificationBanner";
import { Desk } from "./panel/Desk";
import "./phone.css";
import { callWorkbench } from "./workbenchClient";

const DESK_MIN_WIDTH = 820;

const startPhone = async (): Promise<void> => {
  const [device, apiUrl] = await Promise.all([
    createBrowserDevice(),
    callWorkbench("/api-url").then((reply) => reply.text()),
  ]);
  registerRootComponent(() => (
    <>
      <Fencerow device={device} apiUrl={apiUrl} />
      <NotificationBanner />
    </>
  ));
};

// The desk loads this same page again in its phone-sized frame.
if (window.innerWidth >= DESK_MIN_WIDTH) registerRootComponent(Desk);
else void startPhone();
