export * from './TappingFigure';
