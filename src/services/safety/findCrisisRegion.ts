import {CRISIS_REGIONS, type CrisisRegion} from '@sotto/content/crisis';

/** The time zone tells where the phone is, with no location permission and no network. */
export function findCrisisRegion(timezone: string): CrisisRegion | null {
  return (
    CRISIS_REGIONS.find(({timezonePrefixes}) =>
      timezonePrefixes.some(prefix => timezone.startsWith(prefix)),
    ) ?? null
  );
}
