export {AccountLoading} from './AccountLoading';
