import { StyleSheet } from 'react-native';
import ButtonRow from '../../common/components/ButtonRow';
import Card from '../../common/components/Card';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { radii, sizes, spacing } from '../../common/theme/theme';

const CARD_COUNT = 3;

export default function QueueSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} aria-hidden={index > 0} style={styles.card}>
      <SkeletonRows rowCount={1} imageSize={64} />
      <ButtonRow>
        <Skeleton height={sizes.touchTarget} radius={radii.button} />
        <Skeleton height={sizes.touchTarget} radius={radii.button} />
      </ButtonRow>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
