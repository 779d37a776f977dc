export * from './SafetyIntro';
