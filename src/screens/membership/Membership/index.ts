export {Membership} from './Membership';
