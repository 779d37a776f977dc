export function WidgetSync(): null {
  return null;
}
