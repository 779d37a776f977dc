import {AccessibilityInfo} from 'react-native';
import ToastMessage from 'react-native-toast-message';

const DURATIONS_MS = {success: 3000, error: 6000};

interface ToastControls {
  showToast: (message: string) => void;
  showErrorToast: (message: string) => void;
}

function showMessage(type: keyof typeof DURATIONS_MS, message: string): void {
  ToastMessage.show({type, text1: message, visibilityTime: DURATIONS_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

const TOAST_CONTROLS: ToastControls = {
  showToast: message => showMessage('success', message),
  showErrorToast: message => showMessage('error', message),
};

export function useToast(): ToastControls {
  return TOAST_CONTROLS;
}
