/** "4:05", or "1:04:05" from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
