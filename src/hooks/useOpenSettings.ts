import {useDeviceServices} from './useDeviceServices';
import {useToast} from './useToast';

/** The returned function opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const {permissions} = useDeviceServices();
  const {showErrorToast} = useToast();
  return () =>
    permissions
      .openSettings()
      .catch(() =>
        showErrorToast('Open your phone’s settings and look for Sotto.'),
      );
}
