export {TabBar} from './TabBar';
