export {PracticeSync} from './PracticeSync';
