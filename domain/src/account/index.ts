export * from './affirmationList';
export * from './contracts';
