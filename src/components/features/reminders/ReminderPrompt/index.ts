export {ReminderPrompt} from './ReminderPrompt';
