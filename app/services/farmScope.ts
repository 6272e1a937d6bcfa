import type { UnknownAction } from "@reduxjs/toolkit";
import type { Device } from "../device/device";
import type { PhoneState } from "../store/phoneStore";
import type { Api } from "./api";
import type { Places } from "./storage/keys";

/**
 * What the services of one member on one farm work with. Once `closed` has fired, their requests fail and
 * their actions are ignored, so nothing of theirs can reach whoever signs in next.
 */
export interface FarmScope {
  device: Device;
  api: Api;
  places: Places;
  closed: AbortSignal;
  now(): number;
  getState(): PhoneState;
  dispatch(action: UnknownAction): void;
}
