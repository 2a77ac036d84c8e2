import { useShowToast } from '../components/ToastProvider';
import { getErrorMessage } from '../translations/getErrorMessage';

/** Returns an error handler that shows the error's message in a toast. */
export function useToastOnError() {
  const showToast = useShowToast();
  return (error) => showToast({ icon: 'alert-circle', message: getErrorMessage(error) });
}
