export {Welcome} from './Welcome';
