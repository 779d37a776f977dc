import type {Profile} from '@sotto/domain/profile';

import {useAppSelector} from '../../store/typedHooks';

export function useProfile(): Profile {
  const profile = useAppSelector(state => state.account.profile);
  if (!profile) {
    throw new Error('useProfile was called before the account had a profile');
  }
  return profile;
}
