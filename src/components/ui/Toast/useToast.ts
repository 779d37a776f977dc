import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  useToast as useLibraryToast,
  type ToastOptions,
} from 'react-native-toast-notifications';

const SUCCESS_OPTIONS: ToastOptions = {type: 'success', duration: 3000};
const ERROR_OPTIONS: ToastOptions = {type: 'danger', duration: 6000};

interface ToastControls {
  showToast: (message: string) => void;
  showErrorToast: (message: string) => void;
}

export function useToast(): ToastControls {
  const toast = useLibraryToast();
  return useMemo(() => {
    function showMessage(message: string, options: ToastOptions): void {
      toast.show(message, options);
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showToast: message => showMessage(message, SUCCESS_OPTIONS),
      showErrorToast: message => showMessage(message, ERROR_OPTIONS),
    };
  }, [toast]);
}
