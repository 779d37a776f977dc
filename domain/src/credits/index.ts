export * from './credits';
export * from './grants';
