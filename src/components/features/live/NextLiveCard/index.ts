export {NextLiveCard} from './NextLiveCard';
