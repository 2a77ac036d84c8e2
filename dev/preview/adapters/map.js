import PlaceMap from '../../../adapters/map/PlaceMap';
import MapLibreCanvas from '../map/MapLibreCanvas';

/** The preview's base map is served from this computer, so a pack has nothing to download. */
export const map = {
  isAvailable: true,
  MapView: (props) => <PlaceMap {...props} Canvas={MapLibreCanvas} />,
  removePack: async () => {},

  async downloadPack({ onProgress }) {
    onProgress?.(1);
    return { byteCount: 0 };
  },
};
