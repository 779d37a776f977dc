export {VerifyCode} from './VerifyCode';
