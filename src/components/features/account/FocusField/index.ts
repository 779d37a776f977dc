export {FocusField} from './FocusField';
