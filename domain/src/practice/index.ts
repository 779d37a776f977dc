export * from './contracts';
export * from './practiceDate';
export * from './program';
export * from './reflection';
export * from './streak';
