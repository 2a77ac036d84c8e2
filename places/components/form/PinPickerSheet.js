import { getBoundsCenter } from '@wendwell/functions/domain/geo';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import ModalSheet from '../../../common/components/ModalSheet';
import { useDependencies } from '../../../common/dependencies';
import { spacing } from '../../../common/theme/theme';
import { useTheme } from '../../../common/theme/useTheme';
import { useLastViewport } from '../../hooks/useLastViewport';
import MapPlaceholder from '../MapPlaceholder';
import CenterPin from './CenterPin';
import LocationSearch from './LocationSearch';

const PIN_ZOOM = 13;
// Below this zoom level one point of the map covers more than about 150 m.
const MIN_PIN_ZOOM = 9;

/** The user moves the map under a fixed pin. It starts at `position`, or at the last viewed area. */
export default function PinPickerSheet({ position, category, onConfirm, onClose }) {
  const lastViewport = useLastViewport();
  const initialCamera = position ? { center: position, zoom: PIN_ZOOM } : lastViewport;

  if (!initialCamera) return null;
  return (
    <PinPicker
      initialCamera={initialCamera}
      category={category}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

function PinPicker({ initialCamera, category, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { isAvailable, MapView } = useDependencies().map;
  const mapRef = useRef(null);
  const [idleCamera, setIdleCamera] = useState(initialCamera);
  const [targetCamera, setTargetCamera] = useState(null);
  const camera = targetCamera ?? idleCamera;
  const isPrecise = camera.zoom >= MIN_PIN_ZOOM;

  function moveCamera(nextCamera) {
    setTargetCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  function handleCameraIdle(viewport) {
    setIdleCamera(viewport);
    setTargetCamera(null);
  }

  function handleConfirm() {
    // `idleCamera` lags behind a map that is still moving after a drag.
    onConfirm((targetCamera ?? mapRef.current?.getViewport() ?? idleCamera).center);
  }

  const footer = (
    <>
      <AppText variant="secondary" align="center" style={styles.hint}>
        {isPrecise ? t('placeForm.dragHint') : t('placeForm.zoomHint')}
      </AppText>
      <Button label={t('placeForm.usePin')} disabled={!isPrecise} onPress={handleConfirm} />
    </>
  );

  return (
    <ModalSheet
      title={t('placeForm.pinPickerTitle')}
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.body}>
        {isAvailable ? (
          <>
            <MapView
              ref={mapRef}
              initialCamera={initialCamera}
              colorScheme={colorScheme}
              onCameraIdle={handleCameraIdle}
              onPress={(center) => moveCamera({ center, zoom: camera.zoom })}
              style={StyleSheet.absoluteFill}
            />
            <CenterPin category={category} />
          </>
        ) : (
          <MapPlaceholder />
        )}
        <LocationSearch
          onFound={(bounds) => moveCamera({ center: getBoundsCenter(bounds), zoom: PIN_ZOOM })}
          style={styles.search}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
  hint: { marginTop: spacing.xs },
});
