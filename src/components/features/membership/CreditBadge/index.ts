export {CreditBadge} from './CreditBadge';
