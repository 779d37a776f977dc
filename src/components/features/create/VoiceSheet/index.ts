export {VoiceSheet} from './VoiceSheet';
