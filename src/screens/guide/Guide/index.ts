export {Guide} from './Guide';
