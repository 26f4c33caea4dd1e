import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../../components/cards';
import {
  BottomBar,
  Button,
  EmptyState,
  Stack,
} from '../../../components/common';
import { ImportFrame } from './ImportStates';

/** The last screen of an import. `action` replaces the Done button; other props go to the CardList. */
export const ReportFrame = ({
  title,
  hasImported,
  message,
  action,
  children,
  ...listProps
}) => {
  const navigation = useNavigation();
  return (
    <ImportFrame
      title={title}
      scroll={false}
      bottomBar={
        <BottomBar>
          <Button
            title="Done"
            onPress={() => navigation.goBack()}
            {...action}
          />
        </BottomBar>
      }
    >
      <CardList
        header={
          <Stack gap="md">
            <EmptyState
              compact
              illustration={hasImported ? 'done' : 'error'}
              title={hasImported ? 'Import finished' : 'Nothing was imported'}
              message={message}
            />
            {children}
          </Stack>
        }
        {...listProps}
      />
    </ImportFrame>
  );
};
