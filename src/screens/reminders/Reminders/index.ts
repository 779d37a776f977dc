export {Reminders} from './Reminders';
