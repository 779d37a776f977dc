export * from './RowText';
