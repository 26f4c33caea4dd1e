import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button, Row, Stack } from '../../../components/common';
import { FormTextField } from '../../../components/forms';
import { formatFieldToken } from '../../../features/templates/templateFields';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { FieldPickerSheet } from './FieldPicker';

/** A multiline form field that inserts `formatToken(field, fields)` at the cursor. */
export const TokenTextField = ({
  name,
  fields,
  formatToken = formatFieldToken,
  ...props
}) => {
  const { getValues, setValue } = useFormContext();
  const picker = useDisclosure();
  const cursorRef = useRef(Infinity);

  const insertField = (_path, field) => {
    const text = getValues(name);
    const head = text.slice(0, cursorRef.current) + formatToken(field, fields);
    setValue(name, head + text.slice(cursorRef.current), {
      shouldDirty: true,
      shouldValidate: true,
    });
    cursorRef.current = head.length;
  };

  const trackCursor = ({ nativeEvent }) => {
    cursorRef.current = nativeEvent.selection.end;
  };

  return (
    <Stack gap="xs">
      <FormTextField
        multiline
        name={name}
        onSelectionChange={trackCursor}
        {...props}
      />
      <Row>
        <Button
          variant="text"
          size="small"
          icon="new-label"
          title="Insert a field"
          onPress={picker.open}
        />
      </Row>
      {picker.visible && (
        <FieldPickerSheet
          fields={fields}
          onChange={insertField}
          onClose={picker.close}
        />
      )}
    </Stack>
  );
};
