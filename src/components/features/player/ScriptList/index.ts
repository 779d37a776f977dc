export * from './ScriptList';
export * from './ScriptPlaceholder';
