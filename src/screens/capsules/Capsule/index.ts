export {Capsule} from './Capsule';
