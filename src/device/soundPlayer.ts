export interface SoundPlayer {}
