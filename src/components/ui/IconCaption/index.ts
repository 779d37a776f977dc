export * from './IconCaption';
