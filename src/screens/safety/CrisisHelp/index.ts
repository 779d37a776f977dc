export {CrisisHelp} from './CrisisHelp';
