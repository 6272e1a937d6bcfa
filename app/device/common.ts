export type Unsubscribe = () => void;

/** A service that the user must allow. */
export interface NeedsPermission {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Prompts if the phone still lets the app ask, and says whether the service may be used. */
  askPermission(): Promise<boolean>;
}
