import { ListRow } from '../../../components/cards';
import {
  IgnoredOpeningSheet,
  useIgnoredOpeningDescription,
} from '../../../components/measurements/IgnoredOpeningSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const IgnoredOpeningRow = () => {
  const description = useIgnoredOpeningDescription();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="square-foot"
        title="Small openings"
        subtitle={description}
        chevron
        onPress={sheet.open}
      />
      {sheet.visible && <IgnoredOpeningSheet onClose={sheet.close} />}
    </>
  );
};
