export {AgeRefusal} from './AgeRefusal';
