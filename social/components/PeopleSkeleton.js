import SkeletonRows from '../../common/components/SkeletonRows';
import { radii } from '../../common/theme/theme';
import { PERSON_AVATAR_SIZE } from './PersonRow';

export default function PeopleSkeleton({ rowCount = 6 }) {
  return (
    <SkeletonRows rowCount={rowCount} imageSize={PERSON_AVATAR_SIZE} imageRadius={radii.pill} />
  );
}
