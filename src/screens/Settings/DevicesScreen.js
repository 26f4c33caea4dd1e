import { ListCard, ListRow } from '../../components/cards';
import {
  Button,
  Screen,
  SectionHeader,
  Text,
  TopBar,
} from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { QueryFallback, StaleNotice } from '../../components/sync/QueryStates';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import {
  useListSessionsQuery,
  useRevokeSessionMutation,
} from '../../features/auth/sessionsApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const getDeviceName = session => session.deviceName || 'Unnamed device';

const OtherDeviceRow = ({ session }) => {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { formatDateTime } = useFormat();
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();
  const name = getDeviceName(session);

  const confirmRevocation = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Sign out ${name}?`,
      message:
        'It loses access to your company at once. Work it hasn’t sent stays on it until you sign in there again.',
      confirmLabel: 'Sign out device',
      destructive: true,
    });
    if (isConfirmed) {
      await revokeSession(session.id).unwrap();
      showToast(`${name} is signed out`);
    }
  });

  return (
    <ListRow
      icon="smartphone"
      tone="neutral"
      title={name}
      subtitle={`Last used ${formatDateTime(session.lastUsedAt)}`}
      trailing={
        <Button
          size="small"
          variant="dangerText"
          title="Sign out"
          loading={isLoading}
          onPress={confirmRevocation}
        />
      }
    />
  );
};

const DeviceList = ({ sessions }) => {
  const { formatDate } = useFormat();
  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);
  return (
    <>
      <SectionHeader title="This phone" subtle />
      <ListCard>
        <ListRow
          icon="smartphone"
          title={getDeviceName(currentSession)}
          subtitle={`Signed in ${formatDate(currentSession.createdAt)}`}
          badge={{ label: 'In use', tone: 'success' }}
        />
      </ListCard>
      <SectionHeader title="Other devices" subtle />
      {otherSessions.length > 0 && (
        <ListCard>
          {otherSessions.map(session => (
            <OtherDeviceRow key={session.id} session={session} />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary">
        {otherSessions.length > 0
          ? 'Sign out any device that you have lost or don’t recognize.'
          : 'No other device is signed in. To add one, sign in there with the same e-mail address.'}
      </Text>
    </>
  );
};

export const DevicesScreen = () => {
  const query = useListSessionsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen
      topBar={<TopBar title="Signed-in devices" />}
      banner={<OfflineBanner />}
      onRefresh={query.refetch}
    >
      <StaleNotice data={query.data} />
      {query.data ? (
        <DeviceList sessions={query.data.result.items} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
