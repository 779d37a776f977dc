export {MembershipNotice} from './MembershipNotice';
