export * from './Notice';
export * from './useAnnouncement';
