export {PracticeComplete} from './PracticeComplete';
