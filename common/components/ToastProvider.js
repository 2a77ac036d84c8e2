import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from './Toast';

const TOAST_DURATION_MS = 5_000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, icon, actionLabel, onAction })`. Only `message` is required. */
export function useShowToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onAction={handleAction} />}
    </ToastContext>
  );
}
