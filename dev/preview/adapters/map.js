import PlaceMap from '../../../adapters/map/PlaceMap';
import MapLibreCanvas from '../map/MapLibreCanvas';

// The base map has no streets, so a small map shows a wider area, in which coasts and towns appear.
const MAX_STATIC_ZOOM = 8.3;

function MapView({ initialCamera, ...props }) {
  const maxZoom = props.isInteractive === false ? MAX_STATIC_ZOOM : Infinity;
  const camera = { ...initialCamera, zoom: Math.min(initialCamera.zoom, maxZoom) };
  return <PlaceMap {...props} initialCamera={camera} Canvas={MapLibreCanvas} />;
}

/** The preview's base map is served from this computer, so a pack has nothing to download. */
export const map = {
  isAvailable: true,
  MapView,
  removePack: async () => {},

  async downloadPack({ onProgress }) {
    onProgress?.(1);
    return { byteCount: 0 };
  },
};
