export * from './HighlightedLine';
