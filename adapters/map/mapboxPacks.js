import { OfflinePackDownloadState, offlineManager } from '@rnmapbox/maps';
import { MAPBOX_STYLE_URLS } from './mapboxStyles';

// Vector tiles of zoom 14 hold every street, and the map scales them for higher zoom levels.
const PACK_MAX_ZOOM = 14;

export async function removePack(name) {
  offlineManager.unsubscribe(name);
  await offlineManager.deletePack(name);
}

function createPack({ name, bounds, colorScheme, onProgress, signal }) {
  const { west, south, east, north } = bounds;
  const options = {
    name,
    styleURL: MAPBOX_STYLE_URLS[colorScheme],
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
      onProgress?.((percentage ?? 0) / 100);
      if (state === OfflinePackDownloadState.Complete) {
        resolve({ byteCount: completedResourceSize ?? 0 });
      }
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
export async function downloadPack(options) {
  await removePack(options.name);
  try {
    return await createPack(options);
  } catch (error) {
    await removePack(options.name);
    throw error;
  }
}
