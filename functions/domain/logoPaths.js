/** The mark, in a 100 x 100 view box: a leaf whose midrib is a winding trail. */
export const LOGO_LEAF_PATH =
  'M88 10C90 38 86 62 72 76C59 89 38 92 22 82C9 66 10 43 24 29C38 15 62 10 88 10Z';

/** Filled in the background colour on top of the leaf. */
export const LOGO_TRAIL_PATH =
  'M12 78C26 72 47 71 47 64C47 59 35 57 36 49C37 40 58 41 61 36C63 32 66 27 74 23' +
  'C69 29 69 35 66 40C61 47 47 46 46 50C45 54 61 56 60 66C59 78 38 81 29 92Z';
