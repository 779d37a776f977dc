/** "42%" for the `fraction` 0.42. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
