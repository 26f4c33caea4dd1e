import { useNavigation } from '@react-navigation/native';
import { Chip, ChipRow } from '../../../components/common';
import { selectArchivedProducts } from '../../../features/catalog/catalogSelectors';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';

export const CatalogShortcuts = () => {
  const navigation = useNavigation();
  const archivedProducts = useFocusedSelector(selectArchivedProducts);

  return (
    <ChipRow>
      <Chip
        icon="photo-library"
        label="Showroom"
        onPress={() => navigation.navigate('Showroom')}
      />
      <Chip
        icon="sell"
        label="Price lists"
        onPress={() => navigation.navigate('PriceLists')}
      />
      <Chip
        icon="upload-file"
        label="Import"
        onPress={() => navigation.navigate('CsvImport', { target: 'products' })}
      />
      {archivedProducts.length > 0 && (
        <Chip
          icon="archive"
          label="Archived"
          onPress={() => navigation.navigate('ArchivedProducts')}
        />
      )}
    </ChipRow>
  );
};
