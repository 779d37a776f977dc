export * from './durations';
export * from './localDate';
