export * from './duration';
export * from './pauses';
export * from './speakableText';
export * from './tempo';
