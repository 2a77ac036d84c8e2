import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { placeKeys } from '../../places/services/placeService';
import { bookingKeys } from '../services/bookingService';
import { payForBooking } from '../services/paymentService';
import { usePaymentOutcome, usePendingPayment } from './usePendingPayment';

const MUTATION_KEY = ['payment'];

function getPaymentStatus({ outcome, error, isPaying, pendingPayment }) {
  if (outcome === 'booked') return 'booked';
  if (isPaying) return 'paying';
  if (pendingPayment) return 'checking';
  return error || outcome === 'notCharged' ? 'notCharged' : 'idle';
}

/**
 * Returns `{ payWithCard, status, error, bookingId }` for `checkout`, `{ place, request, quote }`.
 * `status` is 'idle', 'paying', 'checking', 'notCharged' or 'booked'. One payment runs at a time,
 * and none starts while an earlier one is being checked.
 */
export function usePayment(checkout) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [pendingPayment, setPendingPayment] = usePendingPayment();
  const isPaying = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

  const {
    mutate,
    error,
    data: payment,
  } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (card) => payForBooking(dependencies, { ...checkout, userId, card }),
    // The mutation's variables hold the card, so they must not outlive the screen.
    gcTime: 0,
    onSettled(result) {
      setPendingPayment(result?.outcome === 'unknown' ? result : null);
      queryClient.invalidateQueries({ queryKey: bookingKeys.all });
    },
    onError() {
      queryClient.invalidateQueries({ queryKey: placeKeys.byId(checkout.place.id) });
    },
  });
  const checkedOutcome = usePaymentOutcome(
    payment?.outcome === 'unknown' ? payment.bookingId : null,
  );
  const outcome = checkedOutcome ?? payment?.outcome;
  const status = getPaymentStatus({ outcome, error, isPaying, pendingPayment });

  function payWithCard(card) {
    // A second tap can arrive before the render that disables the button.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(card);
  }

  return { payWithCard, status, error, bookingId: payment?.bookingId };
}
