export {CurrentLine} from './CurrentLine';
