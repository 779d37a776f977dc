export {TrialReminderPrompt} from './TrialReminderPrompt';
