export * from './artworkPalettes';
export * from './colors';
export * from './envelopeColors';
export * from './metrics';
export * from './typography';
