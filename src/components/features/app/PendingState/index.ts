export * from './PendingState';
