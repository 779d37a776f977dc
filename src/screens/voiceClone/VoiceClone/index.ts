export {VoiceClone} from './VoiceClone';
