import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../common/components/Avatar';
import Touchable from '../../common/components/Touchable';
import { sizes, spacing } from '../../common/theme/theme';

/** The avatar of `user`, with `children` beside it. It opens their profile. */
export default function UserLink({ user, avatarSize = 38, children }) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={children ? undefined : user.displayName}
      onPress={() => navigation.push('UserProfile', { userId: user.id })}
      style={[styles.link, children && styles.fill]}
    >
      <View style={styles.avatar}>
        <Avatar user={user} size={avatarSize} />
      </View>
      {children && <View style={styles.fill}>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  avatar: { marginRight: spacing.md },
  fill: { flex: 1 },
});
