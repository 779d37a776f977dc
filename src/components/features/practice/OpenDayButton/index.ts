export {OpenDayButton} from './OpenDayButton';
