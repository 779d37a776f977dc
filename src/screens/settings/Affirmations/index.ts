export {Affirmations} from './Affirmations';
