export * from './ActionSheet';
export * from './BottomSheet';
export * from './ConfirmSheet';
export * from './OptionSheet';
export * from './PickerSheet';
