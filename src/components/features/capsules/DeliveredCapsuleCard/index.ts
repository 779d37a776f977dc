export {DeliveredCapsuleCard} from './DeliveredCapsuleCard';
