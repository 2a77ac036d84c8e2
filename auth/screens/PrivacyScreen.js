import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import ArticleSection from '../../common/components/ArticleSection';
import Screen from '../../common/components/Screen';

const ICONS_BY_SECTION = {
  public: 'people',
  private: 'lock-closed',
  location: 'navigate',
  usage: 'stats-chart',
  providers: 'server',
  deletion: 'trash',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.title')}>
      <AppText color="textSecondary">{t('privacy.intro')}</AppText>
      {Object.entries(ICONS_BY_SECTION).map(([key, icon]) => (
        <ArticleSection
          key={key}
          icon={icon}
          title={t(`privacy.sections.${key}.title`)}
          text={t(`privacy.sections.${key}.text`)}
        />
      ))}
    </Screen>
  );
}
