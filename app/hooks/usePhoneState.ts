import { useSelector } from "react-redux";
import type { PhoneState } from "../store/phoneStore";

export const usePhoneState = useSelector.withTypes<PhoneState>();
