import { BALI_PLACES } from './bali.js';
import { EUROPE_PLACES } from './europe.js';
import { PACIFIC_RIM_PLACES } from './pacificRim.js';
import { UBUD_PLACES } from './ubud.js';

/** Fictional places with individual text, photos and a submitter. */
export const FEATURED_PLACES = [
  ...UBUD_PLACES,
  ...BALI_PLACES,
  ...EUROPE_PLACES,
  ...PACIFIC_RIM_PLACES,
];
