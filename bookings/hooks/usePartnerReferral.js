import { useMutation, useQueryClient } from '@tanstack/react-query';
import { normalizeWebUrl } from '@wendwell/functions/domain/url';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDependencies } from '../../common/dependencies';
import { createReasonError } from '../../common/firebase/errors';
import { bookingKeys, recordReferral } from '../services/bookingService';

/** A mutation that records a referral for a request, opens the partner's page, and gives the bookingId. */
export function usePartnerReferral(placeId) {
  const { browser, firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  // One id for the screen's lifetime, so that a retry records no second referral.
  const [referralId] = useState(randomUUID);

  async function openPartnerPage(request) {
    const referral = await recordReferral(firebaseClient, { referralId, placeId, request });
    queryClient.invalidateQueries({ queryKey: bookingKeys.all });
    const url = normalizeWebUrl(referral.partnerUrl);
    if (!url) throw createReasonError('placeNotBookable', 'partnerUrl is not an http(s) URL');
    await browser.openPage(url);
    return referral.bookingId;
  }

  return useMutation({ mutationFn: openPartnerPage });
}
