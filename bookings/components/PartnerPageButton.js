import { normalizeWebUrl } from '@wendwell/functions/domain/url';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import { useDependencies } from '../../common/dependencies';
import { useToastOnError } from '../../common/hooks/useToastOnError';

export default function PartnerPageButton({ partnerUrl }) {
  const { t } = useTranslation();
  const { browser } = useDependencies();
  const handleError = useToastOnError();
  const url = normalizeWebUrl(partnerUrl);

  return (
    <Button
      label={t('bookings.openPartnerPage')}
      icon="open-outline"
      variant="secondary"
      disabled={url === null}
      onPress={() => browser.openPage(url).catch(handleError)}
    />
  );
}
