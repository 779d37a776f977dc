export {MySessions} from './MySessions';
