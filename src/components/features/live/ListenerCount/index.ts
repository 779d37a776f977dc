export {ListenerCount} from './ListenerCount';
