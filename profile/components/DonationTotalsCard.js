import { summarizeDonations } from '@wendwell/functions/domain/donation';
import { formatPrice } from '@wendwell/functions/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Chip from '../../common/components/Chip';
import { spacing } from '../../common/theme/theme';
import DonationChart from './DonationChart';

const CHART_QUARTER_COUNT = 4;

/** Totals and a chart for each currency. Amounts in different currencies are never added. */
export default function DonationTotalsCard({ donations }) {
  const { t, i18n } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const summaries = summarizeDonations(donations, CHART_QUARTER_COUNT);
  const chartSummary =
    summaries.find(({ currency }) => currency === selectedCurrency) ?? summaries[0];

  return (
    <Card>
      <View>
        <AppText variant="secondary">{t('impact.givenSoFar')}</AppText>
        <View style={styles.totals}>
          {summaries.map(({ currency, total }, index) => (
            <AppText key={currency} variant={index === 0 ? 'title' : 'row'}>
              {index > 0 && '+ '}
              {formatPrice(total, currency, i18n.language)}
            </AppText>
          ))}
        </View>
      </View>
      <DonationChart quarters={chartSummary.quarters} currency={chartSummary.currency} />
      {summaries.length > 1 && (
        <View role="radiogroup" aria-label={t('impact.chartCurrency')} style={styles.currencies}>
          {summaries.map(({ currency }) => (
            <Chip
              key={currency}
              role="radio"
              label={currency}
              isSelected={currency === chartSummary.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  currencies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
