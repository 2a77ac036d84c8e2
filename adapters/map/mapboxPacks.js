import { OfflinePackDownloadState, offlineManager } from '@rnmapbox/maps';
import { MAPBOX_STYLE_URLS } from './mapboxStyles';

// Vector tiles of zoom 14 hold every street, and the map scales them for higher zoom levels.
const PACK_MAX_ZOOM = 14;

/** A Mapbox pack has one style, so an area needs one for each colour scheme. */
function listStylePacks(name) {
  return Object.entries(MAPBOX_STYLE_URLS).map(([colorScheme, styleURL]) => ({
    name: `${name}-${colorScheme}`,
    styleURL,
  }));
}

export async function removePack(name) {
  for (const stylePack of listStylePacks(name)) {
    offlineManager.unsubscribe(stylePack.name);
    await offlineManager.deletePack(stylePack.name);
  }
}

/** Resolves to the pack's byte count. */
function downloadStylePack({ name, styleURL, bounds, onProgress, signal }) {
  const { west, south, east, north } = bounds;
  const options = {
    name,
    styleURL,
    bounds: [
      [east < west ? east + 360 : east, north],
      [west, south],
    ],
    minZoom: 0,
    maxZoom: PACK_MAX_ZOOM,
  };

  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error(`The download of pack ${name} was aborted`));
    const handleError = (_pack, { message }) =>
      reject(new Error(`Pack ${name} failed: ${message}`));

    function handleProgress(_pack, { state, percentage, completedResourceSize }) {
      onProgress((percentage ?? 0) / 100);
      if (state === OfflinePackDownloadState.Complete) resolve(completedResourceSize ?? 0);
    }

    if (signal?.aborted) {
      handleAbort();
      return;
    }
    signal?.addEventListener('abort', handleAbort);
    offlineManager.createPack(options, handleProgress, handleError).catch(reject);
  });
}

/** Downloads the tiles in bounds, replacing the pack of the same name. A failure leaves no pack. */
export async function downloadPack({ name, bounds, onProgress, signal }) {
  const stylePacks = listStylePacks(name);
  let byteCount = 0;
  await removePack(name);
  try {
    for (const [index, stylePack] of stylePacks.entries()) {
      const handleProgress = (fraction) => onProgress?.((index + fraction) / stylePacks.length);
      byteCount += await downloadStylePack({
        ...stylePack,
        bounds,
        signal,
        onProgress: handleProgress,
      });
    }
  } catch (error) {
    await removePack(name);
    throw error;
  }
  return { byteCount };
}
