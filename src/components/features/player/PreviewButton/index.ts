export * from './PreviewButton';
