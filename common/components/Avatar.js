import { StyleSheet, View } from 'react-native';
import Photo from '../photos/Photo';
import { hashText } from '../services/hashText';
import { categoryColors, radii } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const BACKGROUND_COLORS = Object.values(categoryColors);

function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** The photo or initials of `user`, `{ displayName, avatarUrl }`. A null `user` gets a silhouette. */
export default function Avatar({ user, size = 36 }) {
  const displayName = user?.displayName ?? '';
  const backgroundColor = BACKGROUND_COLORS[hashText(displayName) % BACKGROUND_COLORS.length];
  const initialsStyle = { fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {displayName ? (
        <AppText variant="row" color="onCategory" allowFontScaling={false} style={initialsStyle}>
          {getInitials(displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.5} color="onCategory" />
      )}
      {Boolean(user?.avatarUrl) && <Photo photoUrl={user.avatarUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
