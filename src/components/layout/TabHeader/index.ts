export * from './TabHeader';
