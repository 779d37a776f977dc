export {MembershipActions} from './MembershipActions';
