export * from './affirmation';
export * from './profile';
