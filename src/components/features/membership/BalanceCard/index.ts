export {BalanceCard} from './BalanceCard';
