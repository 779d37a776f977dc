export * from './ChipRow';
