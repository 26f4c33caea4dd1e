import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton, Row } from '../../../components/common';
import { ContactPickerSheet } from '../../../components/contacts/ContactPickerSheet';
import { PickerField } from '../../../components/forms';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const SupplierField = ({ supplier }) => {
  const { field } = useController({ name: 'supplierId' });
  const picker = useDisclosure();

  return (
    <Row gap="xs" align="flex-end">
      <PickerField
        label="Supplier"
        text={supplier?.name}
        style={styles.field}
        onPress={picker.open}
      />
      {supplier && (
        <IconButton
          icon="close"
          label="Remove supplier"
          color="textSecondary"
          onPress={() => field.onChange(null)}
        />
      )}
      <ContactPickerSheet
        visible={picker.visible}
        title="Choose a supplier"
        role="supplier"
        selectedId={field.value}
        onSelect={contact => field.onChange(contact.id)}
        onClose={picker.close}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});
