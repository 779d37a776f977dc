import {getReference} from '../../../functions/src/platform/documents';
import {getDevNow} from '../../functions/createDevServices';

/** Fills the rate limit's log at `path`, which is far quicker than making `callCount` calls. */
export async function seedCallLog(path: string, callCount: number) {
  await getReference(path).set({
    callTimesMs: Array(callCount).fill(await getDevNow()),
  });
}
