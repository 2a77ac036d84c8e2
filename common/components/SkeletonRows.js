import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/theme';
import Skeleton from './Skeleton';

/** The loading state of a list whose rows have an image and a few lines of text. */
export default function SkeletonRows({ rowCount = 4, imageSize = 96, imageRadius = radii.photo }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={imageRadius} />
          <View style={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="55%" />
            {imageSize > 60 && <Skeleton width="35%" />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { flex: 1, gap: 10 },
});
