export * from './ReconnectButton';
