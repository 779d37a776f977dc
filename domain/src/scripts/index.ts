export * from './modality';
export * from './script';
export * from './tapPoints';
