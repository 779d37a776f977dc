export {MembershipLock} from './MembershipLock';
