export {Envelope} from './Envelope';
