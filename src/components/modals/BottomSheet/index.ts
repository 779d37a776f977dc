export * from './BottomSheet';
export type {BaseSheetProps} from './SheetPanel';
