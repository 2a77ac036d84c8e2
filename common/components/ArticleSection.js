import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** One point of an explanatory page. */
export default function ArticleSection({ icon, tone, title, text }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
