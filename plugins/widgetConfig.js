const UPDATE_PERIOD_MS = 30 * 60_000;

const WIDGETS = [
  {
    name: 'NearestPlace',
    label: 'Nearest place',
    description: 'The closest place in the guide, and how far it is.',
    iosFamilies: ['systemSmall', 'accessoryCircular', 'accessoryRectangular'],
    androidSize: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
    androidPreviewImage: './assets/widget-nearest.png',
  },
  {
    name: 'NewestPlace',
    label: 'New in the guide',
    description: 'The place that was added most recently.',
    iosFamilies: ['systemMedium', 'accessoryRectangular'],
    androidSize: { minWidth: '250dp', minHeight: '70dp', targetCellWidth: 4, targetCellHeight: 1 },
    androidPreviewImage: './assets/widget-newest.png',
  },
];

/** For the expo-widgets plugin. */
export const IOS_WIDGETS = WIDGETS.map(({ name, label, description, iosFamilies }) => ({
  name,
  displayName: label,
  description,
  supportedFamilies: iosFamilies,
}));

/** For the react-native-android-widget plugin. */
export const ANDROID_WIDGETS = WIDGETS.map(
  ({ name, label, description, androidSize, androidPreviewImage }) => ({
    name,
    label,
    description,
    ...androidSize,
    previewImage: androidPreviewImage,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  }),
);
