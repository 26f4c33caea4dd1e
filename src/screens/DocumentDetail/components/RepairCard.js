import { View } from 'react-native';
import { Card } from '../../../components/cards';
import { Stack, Text } from '../../../components/common';

export const RepairCard = ({ document }) => {
  const sections = [
    { label: 'Reported fault', text: document.fault },
    { label: 'Work done', text: document.workDone },
  ].filter(({ text }) => text);

  if (sections.length === 0) {
    return null;
  }
  return (
    <Card>
      <Stack gap="md">
        {sections.map(({ label, text }) => (
          <View key={label}>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </Stack>
    </Card>
  );
};
