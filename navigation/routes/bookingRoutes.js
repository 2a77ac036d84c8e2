import BookingConfirmationScreen from '../../bookings/screens/BookingConfirmationScreen';
import BookingDetailScreen from '../../bookings/screens/BookingDetailScreen';
import BookingPaymentScreen from '../../bookings/screens/BookingPaymentScreen';
import BookingScreen from '../../bookings/screens/BookingScreen';
import MyBookingsScreen from '../../bookings/screens/MyBookingsScreen';

export const bookingRoutes = [
  { name: 'Booking', component: BookingScreen, access: 'member' },
  { name: 'BookingPayment', component: BookingPaymentScreen, access: 'member' },
  { name: 'BookingConfirmation', component: BookingConfirmationScreen, access: 'member' },
  { name: 'MyBookings', component: MyBookingsScreen, access: 'member' },
  { name: 'BookingDetail', component: BookingDetailScreen, access: 'member' },
];
