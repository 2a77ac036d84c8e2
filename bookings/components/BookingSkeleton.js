import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { radii } from '../../common/theme/theme';

export default function BookingSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} imageSize={56} />
      <Skeleton height={240} radius={radii.card} />
      <Skeleton height={116} radius={radii.card} />
    </>
  );
}
