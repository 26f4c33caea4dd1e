import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components/common';
import { NumberRangeList } from '../../Settings/components/NumberRangeList';

export const SetupNumberRanges = () => {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Numbers"
        actionLabel="All types"
        onAction={() => navigation.navigate('NumberRanges')}
      />
      <NumberRangeList documentTypes={['offer', 'order', 'invoice']} />
    </>
  );
};
