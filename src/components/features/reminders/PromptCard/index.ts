export {PromptCard} from './PromptCard';
