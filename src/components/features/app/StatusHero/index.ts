export * from './StatusHero';
