import { Card } from '../../../components/cards';
import { Button, Row, Stack, Text } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { getDisplayStatus } from '../../../features/documents/documentStatus';
import { useToday } from '../../../hooks/useToday';
import { useOfferDecision } from '../useOfferDecision';

export const OfferDecisionCard = ({ offer }) => {
  const { formatDate } = useFormat();
  const { accept, decline } = useOfferDecision(offer);
  const isExpired = getDisplayStatus(offer, useToday()) === 'expired';
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="bodyStrong">Has the customer answered?</Text>
        {isExpired && (
          <Text variant="caption" color="textSecondary">
            {`The offer was valid until ${formatDate(offer.dueDate)}. To renew it, make a copy.`}
          </Text>
        )}
        <Row fill gap="sm">
          <Button
            variant="outline"
            icon={decline.icon}
            title="Declined"
            onPress={decline.onPress}
          />
          <Button
            variant="outline"
            icon={accept.icon}
            title="Accepted"
            onPress={accept.onPress}
          />
        </Row>
      </Stack>
    </Card>
  );
};
