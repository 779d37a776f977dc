export * from './SpokenLine';
