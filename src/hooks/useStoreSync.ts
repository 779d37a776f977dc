import type {UnknownAction} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {useAppDispatch} from '../store/typedHooks';
import type {Resource} from './useSubscription';

/** Copies a listener's data into the store, which keeps it for offline use. */
export function useStoreSync<Data>(
  {data}: Resource<Data>,
  createAction: (data: Data) => UnknownAction,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (data !== undefined) {
      dispatch(createAction(data));
    }
  }, [dispatch, createAction, data]);
}
