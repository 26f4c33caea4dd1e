import { Card, ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  IconButton,
  ListSkeleton,
  Notice,
  SectionHeader,
  Stack,
  Text,
} from '../../../components/common';
import { useDialog } from '../../../context/DialogContext';
import { useFormat } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import {
  useListApiKeysQuery,
  useRevokeApiKeyMutation,
} from '../../../features/exchange/apiKeysApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../utils/text';
import { NewApiKeySheet } from './NewApiKeySheet';

const ApiKeyRow = ({ apiKey }) => {
  const dialog = useDialog();
  const { showToast } = useToast();
  const { formatDateTime } = useFormat();
  const [revokeKey] = useRevokeApiKeyMutation();

  const confirmRevocation = useAsyncAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: `Revoke “${apiKey.name}”?`,
      message:
        'Any system that uses this key loses access at once. This can’t be undone.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (isConfirmed) {
      await revokeKey(apiKey.id).unwrap();
      showToast('Key revoked');
    }
  });

  return (
    <ListRow
      icon="vpn-key"
      title={apiKey.name}
      subtitle={joinDetails([
        `Ends in ${apiKey.secretSuffix}`,
        apiKey.lastUsedAt
          ? `Last used ${formatDateTime(apiKey.lastUsedAt)}`
          : 'Never used',
      ])}
      trailing={
        <IconButton
          icon="delete-outline"
          color="danger"
          label={`Revoke ${apiKey.name}`}
          onPress={confirmRevocation}
        />
      }
    />
  );
};

export const ApiKeySection = () => {
  const { data, error, isFetching, refetch } = useListApiKeysQuery();
  const sheet = useDisclosure();
  const hasKeys = data?.items.length > 0;

  return (
    <>
      <SectionHeader
        title="API keys"
        subtle
        actionLabel={hasKeys ? 'Create key' : undefined}
        onAction={sheet.open}
      />
      {!data && isFetching && <ListSkeleton rowCount={2} />}
      {error && !isFetching && (
        <Notice
          tone={error.isNetworkError ? 'warning' : 'danger'}
          message={error.message}
          actionLabel="Retry"
          onAction={refetch}
        />
      )}
      {hasKeys && (
        <ListCard>
          {data.items.map(apiKey => (
            <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
          ))}
        </ListCard>
      )}
      {data && !hasKeys && (
        <Card padded>
          <Stack gap="md">
            <Text color="textSecondary">
              With a key, another system such as your web shop can read and
              change your data. Give each system its own.
            </Text>
            <Button
              title="Create key"
              icon="vpn-key"
              variant="outline"
              onPress={sheet.open}
            />
          </Stack>
        </Card>
      )}
      {sheet.visible && <NewApiKeySheet onClose={sheet.close} />}
    </>
  );
};
