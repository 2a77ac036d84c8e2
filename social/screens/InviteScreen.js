import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { radii } from '../../common/theme/theme';
import InviteCodeForm from '../components/InviteCodeForm';
import InviteDetails from '../components/InviteDetails';
import { useInviter } from '../hooks/useInvites';
import { usePendingInviteCode } from '../hooks/usePendingInvite';

export default function InviteScreen({ route, navigation }) {
  const code = route.params?.code;
  const handleCodeSubmit = (typedCode) => navigation.setParams({ code: typedCode });

  if (!code) return <InviteCodeForm onSubmit={handleCodeSubmit} />;
  return <InviteLookup key={code} code={code} onCodeSubmit={handleCodeSubmit} />;
}

function InviteLookup({ code, onCodeSubmit }) {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const inviterQuery = useInviter(code);
  const [, setPendingCode] = usePendingInviteCode();
  const isUnknown = inviterQuery.data === null;

  // Kept before the look-up has answered, so that an invite opened offline still counts at sign-up.
  useEffect(() => {
    if (isGuest) setPendingCode(isUnknown ? null : code);
  }, [code, isGuest, isUnknown, setPendingCode]);

  if (isUnknown) return <InviteCodeForm unknownCode={code} onSubmit={onCodeSubmit} />;
  if (inviterQuery.data) return <InviteDetails code={code} inviter={inviterQuery.data} />;

  const skeleton = (
    <>
      <Skeleton height={300} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </>
  );
  return (
    <Screen title={t('invites.title')}>
      <QueryContent query={inviterQuery} skeleton={skeleton} errorTitle={t('invites.loadFailed')} />
    </Screen>
  );
}
