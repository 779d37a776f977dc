export {Program} from './Program';
