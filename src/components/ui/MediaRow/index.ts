export * from './MediaRow';
