import type {Capsule} from '@sotto/domain/capsules';

import {useCapsulePages} from '../../../../hooks/capsules/useCapsulePages';
import {useCapsules} from '../../../../hooks/capsules/useCapsules';
import {capsulesSlice} from '../../../../store/capsules/capsulesSlice';
import {useAppSelector} from '../../../../store/typedHooks';

export interface CapsuleListModel {
  /** Delivered, then sealed, then opened. In each group the date nearest to today is first. */
  capsules: Capsule[];
  isLoaded: boolean;
  errorMessage: string | null;
  retry(): void;
  hasMoreSealed: boolean;
  loadMoreSealed(): void;
  loadMoreArrived(): void;
}

export function useCapsuleList(): CapsuleListModel {
  const sealed = useCapsulePages('sealed');
  const arrived = useCapsulePages('arrived');
  const isStored = useAppSelector(capsulesSlice.selectors.selectIsLoaded);
  const capsules = useCapsules([
    ...(sealed.data ?? []),
    ...(arrived.data ?? []),
  ]);
  return {
    capsules: [
      ...capsules.filter(({status}) => status === 'delivered').reverse(),
      ...capsules.filter(({status}) => status === 'sealed'),
      ...capsules.filter(({status}) => status === 'opened').reverse(),
    ],
    isLoaded: isStored || Boolean(sealed.data && arrived.data),
    errorMessage: sealed.errorMessage ?? arrived.errorMessage,
    retry() {
      sealed.retry();
      arrived.retry();
    },
    hasMoreSealed: sealed.hasNextPage,
    loadMoreSealed: sealed.loadNextPage,
    loadMoreArrived: arrived.loadNextPage,
  };
}
