export * from './StageHeading';
