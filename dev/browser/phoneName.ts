/** Each name is a phone of its own, with its own storage, keychain and files. */
export const PHONE_NAME =
  new URLSearchParams(location.search).get("phone") ?? "phone";
