export {CapsuleSync} from './CapsuleSync';
