export {WidgetPreview} from './WidgetPreview';
