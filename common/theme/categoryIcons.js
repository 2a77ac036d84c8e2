/** The Ionicon of each place category. */
export const CATEGORY_ICONS = {
  accommodation: 'bed',
  restaurant: 'restaurant',
  activity: 'trail-sign',
  ngo: 'people',
  other: 'sparkles',
};
