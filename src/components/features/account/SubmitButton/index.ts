export {SubmitButton} from './SubmitButton';
