import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { moderatorEmailSchema } from '@wendwell/functions/domain/moderation';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import EmailField from '../../auth/components/EmailField';
import Avatar from '../../common/components/Avatar';
import Button from '../../common/components/Button';
import ButtonRow from '../../common/components/ButtonRow';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import QueryList from '../../common/components/QueryList';
import SkeletonRows from '../../common/components/SkeletonRows';
import { useModerationAction } from '../hooks/useModerationAction';
import { useModerationList } from '../hooks/useModerationQueries';
import { setModeratorRole } from '../services/moderationService';
import { getModeratorPage } from '../services/queueService';

const roleFormSchema = z.object({ email: moderatorEmailSchema });

export default function TeamTab() {
  const navigation = useNavigation();
  const moderatorsQuery = useModerationList('team', getModeratorPage);

  return (
    <QueryList
      query={moderatorsQuery}
      header={<RoleForm />}
      skeleton={<SkeletonRows imageSize={36} />}
      renderItem={({ item: user }) => (
        <Card isPadded={false}>
          <ListRow
            leading={<Avatar user={user} />}
            title={user.displayName}
            onPress={() => navigation.push('UserProfile', { userId: user.id })}
          />
        </Card>
      )}
    />
  );
}

function RoleForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, variables } = useModerationAction(
    setModeratorRole,
    ({ email, isModerator }) =>
      isModerator
        ? t('moderation.team.granted', { email })
        : t('moderation.team.revoked', { email }),
  );

  function getButtonProps(isModerator) {
    return {
      disabled: isPending,
      isLoading: isPending && variables.isModerator === isModerator,
      onPress: handleSubmit(({ email }) =>
        mutate({ email, isModerator }, { onSuccess: () => reset() }),
      ),
    };
  }

  return (
    <Card>
      <EmailField
        control={control}
        hint={t('moderation.team.hint')}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <ButtonRow>
        <Button
          label={t('moderation.team.revoke')}
          variant="danger"
          size="compact"
          {...getButtonProps(false)}
        />
        <Button label={t('moderation.team.grant')} size="compact" {...getButtonProps(true)} />
      </ButtonRow>
    </Card>
  );
}
