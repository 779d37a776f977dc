export {Statistic} from './Statistic';
