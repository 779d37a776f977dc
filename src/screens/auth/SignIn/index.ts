export {SignIn} from './SignIn';
