import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import ModalSheet from '../../common/components/ModalSheet';
import Tag from '../../common/components/Tag';
import Touchable from '../../common/components/Touchable';
import { spacing } from '../../common/theme/theme';
import { IMPACT_TAG_ICONS } from '../services/impactTagIcons';

/** The impact tags of a place. A tap explains them. */
export default function ImpactTagList({ impactTags }) {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const labels = impactTags.map((tag) => t(`impactTags.${tag}.label`));

  if (impactTags.length === 0) return null;
  return (
    <>
      <Touchable
        aria-label={t('places.explainTags', { labels: labels.join(', ') })}
        hitSlop={spacing.md}
        onPress={() => setIsExplaining(true)}
        style={styles.tags}
      >
        {impactTags.map((tag, index) => (
          <View key={tag} style={styles.tag}>
            <Tag icon={IMPACT_TAG_ICONS[tag]} label={labels[index]} />
            {tag === impactTags.at(-1) && (
              <Icon name="information-circle-outline" size={18} color="textSecondary" />
            )}
          </View>
        ))}
      </Touchable>
      {isExplaining && (
        <ModalSheet title={t('places.tagsTitle')} onClose={() => setIsExplaining(false)}>
          <ListGroup>
            {impactTags.map((tag, index) => (
              <ListRow
                key={tag}
                icon={IMPACT_TAG_ICONS[tag]}
                title={labels[index]}
                subtitle={t(`impactTags.${tag}.explanation`)}
              />
            ))}
          </ListGroup>
          <AppText variant="secondary">{t('places.tagsDisclaimer')}</AppText>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tag: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
