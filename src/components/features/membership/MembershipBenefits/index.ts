export {MembershipBenefits} from './MembershipBenefits';
