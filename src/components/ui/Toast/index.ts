export * from './ToastProvider';
export * from './useToast';
