export {CrashScreen} from './CrashScreen';
