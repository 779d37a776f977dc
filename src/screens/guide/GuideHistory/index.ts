export {GuideHistory} from './GuideHistory';
