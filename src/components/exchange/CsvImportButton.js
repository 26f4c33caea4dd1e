import { useNavigation } from '@react-navigation/native';
import { Button } from '../common';

/** `target` is "contacts" or "products". */
export const CsvImportButton = ({ target }) => {
  const navigation = useNavigation();
  return (
    <Button
      title="Import from a file"
      icon="upload-file"
      variant="text"
      onPress={() => navigation.navigate('CsvImport', { target })}
    />
  );
};
