export {AffirmPractice} from './AffirmPractice';
