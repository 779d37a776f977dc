export * from './contracts';
export * from './draftSettings';
export * from './scriptRules';
export * from './session';
