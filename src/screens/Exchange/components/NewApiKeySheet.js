import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Notice, Text } from '../../../components/common';
import { FormSheet, FormTextField } from '../../../components/forms';
import { Sheet } from '../../../components/modals';
import { colors } from '../../../constants/colors';
import { NAME_MAX_LENGTH } from '../../../constants/limits';
import { radius, spacing } from '../../../constants/spacing';
import { useDevice } from '../../../context/DeviceContext';
import { useCreateApiKeyMutation } from '../../../features/exchange/apiKeysApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Asks for a name, then shows the secret. Closing it removes the secret from the store. */
export const NewApiKeySheet = ({ onClose }) => {
  const device = useDevice();
  const form = useForm({ defaultValues: { name: '' } });
  const [createKey, { data: created, reset }] = useCreateApiKeyMutation();
  const shareSecret = useAsyncAction(() =>
    device.share.shareText(created.secret),
  );

  const discardSecret = () => {
    reset();
    onClose();
  };

  if (!created) {
    return (
      <FormSheet
        form={form}
        title="New API key"
        submitLabel="Create key"
        onSubmit={values => createKey(values).unwrap()}
        onClose={onClose}
      >
        <FormTextField
          name="name"
          label="Name"
          hint="The system that will use it, such as “Web shop”."
          maxLength={NAME_MAX_LENGTH}
          required="Enter a name."
          autoFocus
        />
      </FormSheet>
    );
  }
  return (
    <Sheet
      visible
      title="Your new key"
      subtitle={created.key.name}
      onClose={discardSecret}
      footer={
        <>
          <Button title="Copy or share" onPress={shareSecret} />
          <Button title="Done" variant="outline" onPress={discardSecret} />
        </>
      }
    >
      <Text
        selectable
        variant="bodyStrong"
        align="center"
        style={styles.secret}
      >
        {created.secret}
      </Text>
      <Notice
        tone="warning"
        title="It’s shown only this once"
        message="Anyone who has it can read and change all your data. Keep it like a password."
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  secret: {
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
});
