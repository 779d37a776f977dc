import type {MixSettings} from '@sotto/domain/playback';

import {playerSlice} from '../../store/player/playerSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';

export function useMixSettings(): [
  MixSettings,
  (changes: Partial<MixSettings>) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.player.mixSettings),
    changes => dispatch(playerSlice.actions.updateMixSettings(changes)),
  ];
}
