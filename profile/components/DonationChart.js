import { formatPrice } from '@wendwell/functions/domain/money';
import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import { formatPeriod } from '../../common/donations/donationService';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';
import { i18n } from '../../common/translations/i18n';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
// Larger text would break an amount across two lines of its column.
const MAX_LABEL_SCALE = 1.3;

/** A column has room for about 8 characters, so a large amount is abbreviated. */
function formatBarLabel(amount, currency) {
  if (amount >= 1e6) return i18n.t('impact.millions', { value: Math.round(amount / 1e5) / 10 });
  if (amount >= 1e5) return i18n.t('impact.thousands', { value: Math.round(amount / 1e3) });
  return formatPrice(Math.round(amount), currency, i18n.language);
}

/** One bar for each of `quarters`, `[{ period, amount }]`, all in `currency`. */
export default function DonationChart({ quarters, currency }) {
  const styles = useStyles();
  const maxAmount = Math.max(...quarters.map(({ amount }) => amount));

  return (
    <View style={styles.chart}>
      {quarters.map(({ period, amount }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
        const isEarlier = index < quarters.length - 1;
        return (
          <View key={period} accessible style={styles.column}>
            <AppText
              variant="tag"
              color={isEarlier ? 'textSecondary' : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatBarLabel(amount, currency)}
            </AppText>
            <View style={[styles.bar, { height }, isEarlier && styles.earlierBar]} />
            <AppText
              variant="tag"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatPeriod(period)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: radii.tag, backgroundColor: colors.accent },
  earlierBar: { opacity: 0.45 },
}));
