export * from './contracts';
export * from './voiceClone';
