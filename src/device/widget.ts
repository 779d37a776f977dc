export interface Widget {}
