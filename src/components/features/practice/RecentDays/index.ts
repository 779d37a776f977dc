export {RecentDays} from './RecentDays';
