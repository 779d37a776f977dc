export {CreditHistory} from './CreditHistory';
