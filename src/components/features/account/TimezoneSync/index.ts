export {TimezoneSync} from './TimezoneSync';
