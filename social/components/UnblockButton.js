import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { useSetBlock } from '../hooks/useBlocks';

export default function UnblockButton({ user }) {
  const { t } = useTranslation();
  const { mutate: setBlock, isPending } = useSetBlock();
  const handleError = useToastOnError();

  return (
    <Button
      label={t('blocks.unblock')}
      aria-label={t('blocks.unblockUser', { name: user.displayName })}
      variant="secondary"
      size="compact"
      isLoading={isPending}
      onPress={() => setBlock({ userId: user.id, isBlocked: false }, { onError: handleError })}
    />
  );
}
