export const SAMPLE_KINDS = [
  'clear',
  'silent',
  'clipped',
  'wrong-words',
] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];
