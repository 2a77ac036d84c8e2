import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import ArticleSection from '../../common/components/ArticleSection';
import Screen from '../../common/components/Screen';

const SECTIONS = [
  { key: 'authentic', icon: 'finger-print' },
  { key: 'impact', icon: 'leaf' },
  { key: 'firstHand', icon: 'eye' },
  { key: 'photos', icon: 'camera' },
  { key: 'excluded', icon: 'close-circle', tone: 'danger' },
];

export default function GuidelinesScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('guidelines.shortTitle')}>
      <AppText role="heading" variant="title">
        {t('guidelines.title')}
      </AppText>
      <AppText color="textSecondary">{t('guidelines.intro')}</AppText>
      {SECTIONS.map(({ key, icon, tone }) => (
        <ArticleSection
          key={key}
          icon={icon}
          tone={tone}
          title={t(`guidelines.sections.${key}.title`)}
          text={t(`guidelines.sections.${key}.text`)}
        />
      ))}
    </Screen>
  );
}
