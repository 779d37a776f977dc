export {Create} from './Create';
