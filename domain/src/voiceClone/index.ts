export * from './voiceClone';
