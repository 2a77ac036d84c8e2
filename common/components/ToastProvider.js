import { createContext, useContext, useEffect, useState } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Toast from './Toast';

const TOAST_DURATION_MS = 5_000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, icon, actionLabel, onAction })`. Only `message` is required. */
export function useShowToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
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
