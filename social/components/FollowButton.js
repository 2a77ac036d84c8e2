import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';
import Button from '../../common/components/Button';
import Chip from '../../common/components/Chip';
import { playTapHaptic } from '../../common/services/haptics';
import { includesFollowee, useFollows, useSetFollow } from '../hooks/useFollows';

/** Follows or unfollows `user`. It renders nothing for the signed-in user's own profile. */
export default function FollowButton({ user, isCompact }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isOwnProfile = userId === user.id;
  const { data: follows } = useFollows();
  const { mutate, isPending, variables } = useSetFollow();
  const isFollowing = isPending ? variables.isFollowing : includesFollowee(follows, user.id);

  const setIsFollowing = useSignedInAction((shouldFollow) => {
    if (isPending || isOwnProfile) return;
    playTapHaptic();
    mutate({ followeeId: user.id, isFollowing: shouldFollow });
  });

  if (isOwnProfile) return null;

  const stateName = isFollowing ? 'following' : 'notFollowing';
  const buttonProps = {
    label: t(`people.${stateName}.label`),
    'aria-label': t(`people.${stateName}.accessibilityLabel`, { name: user.displayName }),
    disabled: userId !== null && follows === undefined,
    onPress: () => setIsFollowing(!isFollowing),
  };
  if (isCompact) return <Chip isSelected={!isFollowing} {...buttonProps} />;
  return (
    <Button
      icon={isFollowing ? 'checkmark' : 'person-add-outline'}
      variant={isFollowing ? 'secondary' : 'primary'}
      {...buttonProps}
    />
  );
}
