import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingPaymentCheck } from '../bookings/hooks/usePendingPayment';
import { useRecordUsage } from '../common/hooks/useRecordUsage';
import { useVoiceShortcuts } from '../shortcuts/hooks/useVoiceShortcuts';
import { useAcceptPendingInvite } from '../social/hooks/usePendingInvite';
import { usePushMessages, usePushRegistration } from '../social/hooks/usePush';
import { useWidgetUpdates } from '../widgets/hooks/useWidgetUpdates';
import { openAppLink } from './linking';

/** Runs the app-wide work that belongs to no screen. */
export default function BackgroundWork() {
  const navigation = useNavigation();
  const recordUsage = useRecordUsage();

  usePushRegistration();
  usePushMessages();
  useAcceptPendingInvite();
  usePendingPaymentCheck();
  useWidgetUpdates();
  useVoiceShortcuts((url) => openAppLink(navigation, url));

  useEffect(() => {
    recordUsage('appOpened');
  }, [recordUsage]);

  return null;
}
