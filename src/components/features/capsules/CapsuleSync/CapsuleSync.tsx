export function CapsuleSync(): null {
  return null;
}
