export {Journal} from './Journal';
