import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getErrorMessage } from '../i18n/getErrorMessage';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export interface ToastProps {
  onUndo?(): void;
}

let visibleToast: ToastShowParams | null = null;

function presentToast(toast: ToastShowParams): void {
  Toast.show({
    ...toast,
    onShow: () => {
      visibleToast = toast;
    },
    onHide: () => {
      if (visibleToast === toast) {
        visibleToast = null;
      }
    },
  });
}

function showToast(message: string, options: ToastShowParams): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  presentToast({ text1: message, ...options });
}

export function showSuccessToast(message: string): void {
  showToast(message, { type: 'success', visibilityTime: SHORT_DURATION_MS });
}

export function showErrorToast(message: string): void {
  showToast(message, { type: 'error', visibilityTime: LONG_DURATION_MS });
}

/** Shows the translated message of a `Failure` or any other caught value. */
export function showFailureToast(failure: unknown): void {
  showErrorToast(getErrorMessage(failure));
}

export function showUndoToast(message: string, onUndo: () => void): void {
  const props: ToastProps = { onUndo };
  showToast(message, { type: 'success', visibilityTime: LONG_DURATION_MS, props });
}

export function hideUndoToast(): void {
  if (visibleToast?.props?.onUndo) {
    visibleToast = null;
    Toast.hide();
  }
}

/** Shows the visible toast again in the topmost `ToastHost`, after its own host has unmounted. */
export function moveToastToTopHost(): void {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) {
    presentToast(toast);
  }
}
