export {AffirmationField} from './AffirmationField';
