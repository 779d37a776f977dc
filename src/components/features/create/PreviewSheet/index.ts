export * from './PreviewSheet';
