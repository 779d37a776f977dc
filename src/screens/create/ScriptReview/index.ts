export {ScriptReview} from './ScriptReview';
