import ipaddr from "ipaddr.js";

/** What limits count a caller by. One IPv6 subscriber has a whole /64 of addresses. */
export const networkOf = (ip: string): string =>
  ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, 8).join(".")
    : ip;
