export const BOOKING_STATUS_STYLES = {
  requested: { tone: 'warning', icon: 'hourglass' },
  confirmed: { tone: 'accent', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  referred: { tone: 'neutral', icon: 'open-outline' },
};
