export interface Transcriber {}
