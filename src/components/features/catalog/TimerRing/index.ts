export {TimerRing} from './TimerRing';
