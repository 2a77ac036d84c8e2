import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useDependencies } from '../dependencies';
import Photo from './Photo';

/** Fills its parent with a form's `photo`, from the device or from the server. */
export default function FormPhoto({ photo }) {
  return photo.photoUrl ? <Photo photoUrl={photo.photoUrl} /> : <DevicePhoto path={photo.path} />;
}

function DevicePhoto({ path }) {
  const { t } = useTranslation();
  const { files } = useDependencies();
  const { data: uri } = useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => files.getUri(path),
  });

  if (uri === null) {
    return (
      <View style={styles.missing}>
        <Icon name="image-outline" color="danger" />
        <AppText variant="tag" color="danger" align="center">
          {t('photos.missing')}
        </AppText>
      </View>
    );
  }
  return <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
