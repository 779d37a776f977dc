export {Library} from './Library';
