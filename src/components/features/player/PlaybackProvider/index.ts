export {PlaybackProvider} from './PlaybackProvider';
