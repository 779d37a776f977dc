export function SessionSync(): null {
  return null;
}
