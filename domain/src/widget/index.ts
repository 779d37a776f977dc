export * from './widgetTexts';
