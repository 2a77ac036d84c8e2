import { getDistanceKm, sortByDistance } from '@wendwell/functions/domain/geo';
import { categoryColors, themes } from '../../common/theme/theme';
import { formatDate, formatDistance, joinDetails } from '../../common/translations/formatters';
import { i18n } from '../../common/translations/i18n';
import { formatArea } from '../../places/services/placeFormatters';

function buildPlaceContent(place, { detail, position }) {
  return {
    state: 'place',
    placeId: place.id,
    category: place.category,
    color: categoryColors[place.category],
    title: place.name,
    subtitle: joinDetails([i18n.t(`categories.${place.category}`), formatArea(place, position)]),
    detail,
    url: `wendwell://places/${encodeURIComponent(place.id)}`,
  };
}

function buildNoticeContent(state, url) {
  return {
    state,
    placeId: '',
    category: '',
    color: themes.dark.colors.accent,
    title: i18n.t(`widgets.${state}.title`),
    subtitle: i18n.t(`widgets.${state}.subtitle`),
    detail: '',
    url,
  };
}

function buildNearestContent({ summaries, position, measurementSystem }) {
  if (!position) return buildNoticeContent('noLocation', 'wendwell://widgets');
  const [place] = sortByDistance(summaries, position);
  const detail = formatDistance(getDistanceKm(position, place), measurementSystem);
  return buildPlaceContent(place, { detail, position });
}

function buildNewestContent({ summaries }) {
  const place = summaries.reduce((newest, summary) =>
    summary.publishedAt > newest.publishedAt ? summary : newest,
  );
  // A date stays true when the system postpones the next refresh, as "2 h ago" would not.
  return buildPlaceContent(place, { detail: formatDate(place.publishedAt) });
}

/**
 * Returns what each widget shows, by widget name. `state` is `place`, `noData` or `noLocation`.
 * Every value is a string, because iOS stores them in a property list, which cannot hold null.
 */
export function buildWidgetSnapshot(input) {
  function buildContent(widgetName, buildFromPlaces) {
    const content =
      input.summaries.length === 0
        ? buildNoticeContent('noData', 'wendwell://explore')
        : buildFromPlaces(input);
    return { heading: i18n.t(`widgets.headings.${widgetName}`), ...content };
  }

  return {
    NearestPlace: buildContent('NearestPlace', buildNearestContent),
    NewestPlace: buildContent('NewestPlace', buildNewestContent),
  };
}
