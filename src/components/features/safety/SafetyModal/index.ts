export {SafetyModal} from './SafetyModal';
