export * from './callableContract';
export * from './fieldSchemas';
export * from './textSchema';
export * from './parseSnapshot';
