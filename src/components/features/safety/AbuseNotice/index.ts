export {AbuseNotice} from './AbuseNotice';
