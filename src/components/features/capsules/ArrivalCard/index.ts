export {ArrivalCard} from './ArrivalCard';
