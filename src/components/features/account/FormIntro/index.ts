export {FormIntro} from './FormIntro';
