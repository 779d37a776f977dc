export {CapsuleEditor} from './CapsuleEditor';
