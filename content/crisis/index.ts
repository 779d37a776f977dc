import regions from './regions.json';

export interface CrisisRegion {
  name: string;
  helplineName: string;
  helplineNumber: string;
  emergencyNumber: string;
  /** An IANA zone name that starts with one of these lies in the region. */
  timezonePrefixes: string[];
}

export const CRISIS_REGIONS: CrisisRegion[] = regions;

/** Lists helplines for every other country. */
export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';
