import type {PushSender} from '../../functions/src/capsules/PushSender';

export const fakePushSender: PushSender = {};
