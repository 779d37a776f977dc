export {LegalLinks} from './LegalLinks';
