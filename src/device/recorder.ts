export interface Recorder {}
