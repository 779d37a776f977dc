import regions from './regions.json';

/** `crisis` is suicide and self-harm. `abuse` is domestic abuse. */
export type HelpTopic = 'crisis' | 'abuse';

interface Helpline {
  name: string;
  phoneNumber: string;
}

export interface CrisisRegion {
  name: string;
  /** Each answers day and night. */
  helplines: Record<HelpTopic, Helpline[]>;
  emergencyNumber: string;
  /** An IANA zone name that starts with one of these lies in the region. */
  timezonePrefixes: string[];
}

export const CRISIS_REGIONS: CrisisRegion[] = regions;

/** Lists helplines for every other country. */
export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';
