import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { useStoredValue } from '../../common/storage/useStoredValue';
import { bookingKeys } from '../services/bookingService';
import { checkPayment, getPendingPaymentKey, isSettledOutcome } from '../services/paymentService';

const CHECK_INTERVAL_STEP_MS = 2_000;
const MAX_CHECK_INTERVAL_MS = 30_000;

function getCheckInterval({ state }) {
  if (isSettledOutcome(state.data)) return false;
  const checkCount = Math.max(1, state.dataUpdateCount + state.errorUpdateCount);
  return Math.min(checkCount * CHECK_INTERVAL_STEP_MS, MAX_CHECK_INTERVAL_MS);
}

/** Returns `[pendingPayment, setPendingPayment]` for the payment whose outcome is not yet known. */
export function usePendingPayment() {
  return useStoredValue(getPendingPaymentKey(useUserId()));
}

/** Asks the server for the outcome of `bookingId`, if given, until it is settled. */
export function usePaymentOutcome(bookingId) {
  const { firebaseClient } = useDependencies();

  const { data: outcome } = useQuery({
    queryKey: ['paymentOutcome', bookingId],
    queryFn: () => checkPayment(firebaseClient, bookingId),
    enabled: Boolean(bookingId),
    refetchInterval: getCheckInterval,
  });
  return outcome;
}

/** App-wide: settles a payment that a lost reply or a restart left unknown, and tells the user. */
export function usePendingPaymentCheck() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [pendingPayment, setPendingPayment] = usePendingPayment();
  const outcome = usePaymentOutcome(pendingPayment?.bookingId);

  useEffect(() => {
    if (!isSettledOutcome(outcome)) return;
    setPendingPayment(null);
    queryClient.invalidateQueries({ queryKey: bookingKeys.all });
    showToast({
      icon: outcome === 'booked' ? 'checkmark-circle' : 'alert-circle',
      message: t(`payment.checked.${outcome}`, { placeName: pendingPayment.placeName }),
    });
  }, [outcome, pendingPayment, queryClient, setPendingPayment, showToast, t]);
}
