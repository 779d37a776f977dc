export interface Files {}
