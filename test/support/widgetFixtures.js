import { buildWidgetSnapshot } from '../../widgets/services/widgetSnapshot';

export const UBUD_POSITION = { lat: -8.5, lng: 115.26 };

const SHARED_FIELDS = { impactTags: [], photoUrls: [] };

export const WIDGET_PLACES = [
  {
    ...SHARED_FIELDS,
    id: 'lisbon',
    name: 'Tasca Nova',
    category: 'restaurant',
    town: 'Lisbon',
    countryCode: 'PT',
    lat: 38.71,
    lng: -9.14,
    publishedAt: Date.parse('2026-05-20T12:00Z'),
  },
  {
    ...SHARED_FIELDS,
    id: 'ubud',
    name: 'Sawah Homestay',
    category: 'accommodation',
    town: 'Ubud',
    countryCode: 'ID',
    lat: -8.511,
    lng: 115.26,
    publishedAt: Date.parse('2026-01-10T12:00Z'),
  },
];

/** Rows of `[state, snapshot]`, one for each state of the nearest-place widget. */
export const SNAPSHOT_CASES = [
  ['place', buildWidgetSnapshot({ summaries: WIDGET_PLACES, position: UBUD_POSITION })],
  ['noLocation', buildWidgetSnapshot({ summaries: WIDGET_PLACES, position: null })],
  ['noData', buildWidgetSnapshot({ summaries: [] })],
];
