export {WidgetSync} from './WidgetSync';
