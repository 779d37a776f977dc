const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export function getGreeting(localHour: number): string {
  if (localHour < MORNING_START_HOUR || localHour >= EVENING_START_HOUR) {
    return 'Good evening';
  }
  return localHour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}
