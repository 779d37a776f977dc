export {CapsuleLock} from './CapsuleLock';
