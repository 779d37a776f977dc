import {useCapsulePages} from '../../../../hooks/capsules/useCapsulePages';
import {useStoreSync} from '../../../../hooks/useStoreSync';
import {capsulesSlice} from '../../../../store/capsules/capsulesSlice';

export function CapsuleSync(): null {
  useStoreSync(useCapsulePages('sealed'), capsulesSlice.actions.setSealed);
  useStoreSync(useCapsulePages('arrived'), capsulesSlice.actions.setArrived);
  return null;
}
