import { useNavigation } from '@react-navigation/native';
import { QuickActions } from '../../../components/cards';

export const HomeActions = ({ onNewDocument }) => {
  const navigation = useNavigation();
  return (
    <QuickActions
      actions={[
        { icon: 'note-add', label: 'New document', onPress: onNewDocument },
        {
          icon: 'person-add',
          label: 'New contact',
          onPress: () => navigation.navigate('ContactEdit'),
        },
        {
          icon: 'add-box',
          label: 'New product',
          onPress: () => navigation.navigate('ProductEdit'),
        },
      ]}
    />
  );
};
