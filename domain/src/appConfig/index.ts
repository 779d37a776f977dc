export * from './parseAppConfig';
