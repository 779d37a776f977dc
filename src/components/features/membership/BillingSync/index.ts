export {BillingSync} from './BillingSync';
