// uuid needs this before anything imports it.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { syncInBackground } from "./backgroundSync";
import { expoDevice as device } from "./device/expo/expoDevice";
import { Fencerow } from "./Fencerow";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error(
    "Build the app with EXPO_PUBLIC_API_URL set to the address of the farm's server.",
  );

void device.background.schedule(() => syncInBackground(device, apiUrl));
registerRootComponent(() => createElement(Fencerow, { device, apiUrl }));
