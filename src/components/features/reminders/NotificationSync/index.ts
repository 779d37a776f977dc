export {NotificationSync} from './NotificationSync';
