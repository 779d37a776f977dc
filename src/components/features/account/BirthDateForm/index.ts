export {BirthDateForm} from './BirthDateForm';
