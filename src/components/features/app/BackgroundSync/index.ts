export {BackgroundSync} from './BackgroundSync';
