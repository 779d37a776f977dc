export function PracticeSync(): null {
  return null;
}
