/** Returns the phone's IANA time zone, in which the server starts the user's week. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
