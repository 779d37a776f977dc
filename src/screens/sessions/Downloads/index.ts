export {Downloads} from './Downloads';
