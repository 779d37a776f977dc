import {useCallback} from 'react';

import type {PermissionStatus} from '../../device/permissions';
import {remindersSlice} from '../../store/capsule/remindersSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
import {useDeviceServices} from '../useDeviceServices';
import {useForegroundEffect} from '../useForegroundEffect';

const {setPermissionStatus} = remindersSlice.actions;

interface NotificationPermission {
  status: PermissionStatus | null;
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
      dispatch(setPermissionStatus(await push.requestPermission()));
    },
  };
}
