export * from './IconCircle';
