import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../common/dependencies';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { buildGpx } from '../services/gpx';
import { readStoredPlace } from '../services/placeCache';
import { formatTownAndCountry } from '../services/placeFormatters';
import { getPlaceUrl } from '../services/placeLinks';

/** Returns `sharePlace(place)`, which opens the share sheet with the place's link. */
export function useSharePlace() {
  const { t } = useTranslation();
  const { config, share } = useDependencies();
  const recordUsage = useRecordUsage();
  const handleError = useToastOnError();

  return (place) => {
    recordUsage('placeShared');
    const message = t('places.shareMessage', {
      name: place.name,
      area: formatTownAndCountry(place),
    });
    share.shareLink({ message, url: getPlaceUrl(config.webBaseUrl, place.id) }).catch(handleError);
  };
}

/** `mutate(summaries)` shares one message with the name and link of each place. */
export function useSharePlaceList() {
  const { t } = useTranslation();
  const { config, share } = useDependencies();

  return useMutation({
    mutationFn: (summaries) => {
      const paragraphs = summaries.map(
        (place) =>
          `${place.name} (${formatTownAndCountry(place)})\n${getPlaceUrl(config.webBaseUrl, place.id)}`,
      );
      return share.shareLink({
        message: [t('favourites.shareHeading'), ...paragraphs].join('\n\n'),
      });
    },
  });
}

/** `mutate(summaries)` shares a GPX file. It works offline, from the device's copy of each place. */
export function useExportGpx() {
  const { share, storage } = useDependencies();

  return useMutation({
    mutationFn: async (summaries) => {
      const places = await Promise.all(
        summaries.map(async (summary) => ({
          ...(await readStoredPlace(storage, summary.id)),
          ...summary,
        })),
      );
      await share.shareFile({
        fileName: 'wendwell-favourites.gpx',
        mimeType: 'application/gpx+xml',
        text: buildGpx(places),
      });
    },
  });
}
