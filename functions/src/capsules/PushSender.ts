export interface PushSender {}

export const releasePushSender: PushSender = {};
