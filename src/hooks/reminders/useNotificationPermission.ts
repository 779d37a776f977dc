import {useCallback} from 'react';

import type {PermissionStatus} from '../../device/permissions';
import {ignoreFailure} from '../../services/errors/ignoreFailure';
import {remindersSlice} from '../../store/reminders/remindersSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
import {useDeviceServices} from '../useDeviceServices';
import {useForegroundEffect} from '../useForegroundEffect';

const {setPermissionStatus} = remindersSlice.actions;

interface NotificationPermission {
  status: PermissionStatus | null;
  /** Never rejects. After a failure the status is unchanged, so PermissionNotice offers it again. */
  requestPermission(): Promise<void>;
}

/** The status is in the store, so a grant on any screen updates the notification plan. */
export function useNotificationPermission(): NotificationPermission {
  const {permissions, push} = useDeviceServices();
  const dispatch = useAppDispatch();

  useForegroundEffect(
    useCallback(async () => {
      dispatch(
        setPermissionStatus(await permissions.getStatus('notifications')),
      );
    }, [dispatch, permissions]),
  );

  return {
    status: useAppSelector(state => state.reminders.permissionStatus),
    async requestPermission() {
      await push
        .requestPermission()
        .then(status => dispatch(setPermissionStatus(status)), ignoreFailure);
    },
  };
}
