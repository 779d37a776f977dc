export * from './SessionLoader';
