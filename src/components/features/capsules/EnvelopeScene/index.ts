export {EnvelopeScene} from './EnvelopeScene';
