import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { CLUSTER_OPTIONS, MAP_LAYERS } from './mapSources';

const LAYER_COMPONENTS = { circle: CircleLayer, symbol: SymbolLayer };
const HITBOX = { width: 12, height: 12 };
const CLUSTER_PROPS = {
  cluster: true,
  clusterRadius: CLUSTER_OPTIONS.radius,
  clusterMaxZoomLevel: CLUSTER_OPTIONS.maxZoom,
  maxZoomLevel: CLUSTER_OPTIONS.sourceMaxZoom,
};

/** @rnmapbox/maps takes layout and paint properties as one camelCase object. */
function toLayerStyle({ layout, paint }) {
  const entries = Object.entries({ ...layout, ...paint }).map(([name, value]) => [
    name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

function MapboxSource({ ref, id, shape, colorScheme, isClustered = false, onPress }) {
  return (
    <ShapeSource
      ref={ref}
      id={id}
      shape={shape}
      hitbox={HITBOX}
      onPress={onPress}
      {...(isClustered && CLUSTER_PROPS)}
    >
      {MAP_LAYERS[colorScheme][id].map((layer) => {
        const Layer = LAYER_COMPONENTS[layer.type];
        return (
          <Layer key={layer.id} id={layer.id} filter={layer.filter} style={toLayerStyle(layer)} />
        );
      })}
    </ShapeSource>
  );
}

// ShapeSource serialises its shape on every render.
export default memo(MapboxSource);
