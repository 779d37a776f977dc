export function TimezoneSync(): null {
  return null;
}
