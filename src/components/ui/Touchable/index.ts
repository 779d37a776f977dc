export * from './joinLabels';
export * from './OptionalTouchable';
export * from './Touchable';
