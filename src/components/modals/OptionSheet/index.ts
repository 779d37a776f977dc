export * from './OptionSheet';
