import { createContext } from 'react';

/** Gives the library's header and day slots `{ startDate, endDate, bookingWindow, isAvailable, onSelect }`. */
export const CalendarContext = createContext(null);
