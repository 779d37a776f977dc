export interface VoicePlayer {}
