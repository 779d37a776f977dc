export {MembershipActions} from './MembershipActions';
export {useOpenSubscriptionPage} from './useOpenSubscriptionPage';
