export * from './BreathingRing';
export * from './useOscillation';
