import { useState } from 'react';
import { Card, HeroFigure } from '../../../components/cards';
import { Button, Stack } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { sumBalances } from '../../../features/documents/documentsSelectors';
import { formatDaysLate } from '../../../features/documents/documentStatus';
import { isReadyForReminder } from '../../../features/dunning/dunningRules';
import { useToday } from '../../../hooks/useToday';
import { formatCount, joinDetails } from '../../../utils/text';
import { RemindAllSheet } from './RemindAllSheet';

/** `items` are DunningItems, oldest first. */
export const OverdueSummary = ({ items }) => {
  const today = useToday();
  const { formatMoney } = useFormat();
  const [selectedItems, setSelectedItems] = useState(null);
  const invoices = items.map(({ invoice }) => invoice);
  const readyItems = items.filter(isReadyForReminder);
  const daysLate = formatDaysLate(invoices[0], today);

  return (
    <Card>
      <Stack gap="md">
        <HeroFigure
          onBrand={false}
          label="Overdue"
          value={formatMoney(sumBalances(invoices))}
          caption={joinDetails([
            formatCount(items.length, 'invoice'),
            items.length > 1 ? `oldest ${daysLate}` : daysLate,
          ])}
        />
        {readyItems.length > 1 && (
          <Button
            icon="notifications-active"
            title={`Create all due reminders (${readyItems.length})`}
            onPress={() => setSelectedItems(readyItems)}
          />
        )}
      </Stack>
      {selectedItems && (
        <RemindAllSheet
          items={selectedItems}
          onClose={() => setSelectedItems(null)}
        />
      )}
    </Card>
  );
};
