export {MiniPlayer} from './MiniPlayer';
