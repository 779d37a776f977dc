export * from './CopySheet';
export * from './SessionMenu';
