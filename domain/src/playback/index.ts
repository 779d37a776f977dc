export * from './cues';
export * from './fades';
export * from './gains';
