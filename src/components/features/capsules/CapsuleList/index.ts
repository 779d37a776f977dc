export {CapsuleList} from './CapsuleList';
