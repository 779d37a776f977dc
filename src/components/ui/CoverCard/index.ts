export * from './CoverCard';
