export * from './StepProgress';
