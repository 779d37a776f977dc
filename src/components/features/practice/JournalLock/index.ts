export {JournalLock} from './JournalLock';
