import {seedGuideHistory} from '../../seed/seedGuideHistory';

export function addGuideHistory({uid}: {uid: string}): Promise<void> {
  return seedGuideHistory(uid);
}
