export * from './Card';
export * from './styles';
