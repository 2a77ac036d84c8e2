import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import IconButton from '../../common/components/IconButton';
import { useSetBlock } from '../hooks/useBlocks';

export default function BlockButton({ user }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: setBlock, isPending, error, reset } = useSetBlock();
  const name = user.displayName;

  function handleClose() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <IconButton
        icon="ban-outline"
        color="textSecondary"
        label={t('blocks.blockUser', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('blocks.confirmTitle', { name })}
          message={t('blocks.confirmMessage')}
          confirmLabel={t('blocks.block')}
          isLoading={isPending}
          error={error}
          onConfirm={() =>
            setBlock({ userId: user.id, isBlocked: true }, { onSuccess: handleClose })
          }
          onClose={handleClose}
        />
      )}
    </>
  );
}
