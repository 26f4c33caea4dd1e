import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  BottomBar,
  Button,
  Notice,
  Screen,
  Text,
  TopBar,
} from '../../components/common';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import {
  Form,
  FormField,
  FormTextField,
  useFormSubmit,
} from '../../components/forms';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { signDocument } from '../../features/documents/documentsThunks';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import { validateStrokes } from '../../features/documents/signatureStrokes';
import { useRecord } from '../../features/records/recordsHooks';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { joinDetails } from '../../utils/text';
import { SignaturePad } from './components/SignaturePad';

const getStatement = (type, total) =>
  ({
    offer: `I accept this offer for a total of ${total}.`,
    hourlyReport: 'I confirm the hours on this report.',
    deliveryNote: 'I have received the goods on this delivery note.',
    repairOrder: 'I confirm the work on this repair order.',
  })[type];

const SignatureForm = ({ document }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const contact = useRecord('contact', document.contactId);
  const form = useForm({
    defaultValues: {
      signerName: contact?.persons[0]?.name ?? contact?.name ?? '',
      strokes: [],
    },
  });
  const hasStrokes = form.watch('strokes').length > 0;

  const { submit, submitError, isSubmitting } = useFormSubmit(
    form,
    async values => {
      await dispatch(signDocument({ document, ...values }));
      navigation.goBack();
      showToast('Signature saved');
    },
  );
  useUnsavedChangesGuard(hasStrokes && !isSubmitting);

  // A stroke that starts at the left edge would otherwise swipe the screen away on iOS.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  return (
    <Form form={form}>
      <Screen
        scroll={false}
        topBar={
          <TopBar
            title="Signature"
            subtitle={joinDetails([
              getDocumentTitle(document),
              document.subject,
            ])}
          />
        }
        bottomBar={
          <BottomBar
            header={
              submitError && <Notice tone="danger" message={submitError} />
            }
          >
            <Button
              variant="outline"
              title="Clear"
              disabled={!hasStrokes}
              onPress={() => form.setValue('strokes', [])}
            />
            <Button
              title="Save"
              label="Save signature"
              loading={isSubmitting}
              onPress={submit}
            />
          </BottomBar>
        }
      >
        <View style={styles.content}>
          <Text variant="section">
            {getStatement(document.type, formatMoney(document.grossTotal))}
          </Text>
          <FormTextField
            name="signerName"
            label="Signed by"
            autoCapitalize="words"
            maxLength={NAME_MAX_LENGTH}
            required="Enter the name of the person who signs."
          />
          <FormField
            as={SignaturePad}
            name="strokes"
            rules={{ validate: validateStrokes }}
          />
        </View>
      </Screen>
    </Form>
  );
};

export const SignatureScreen = ({ route }) => (
  <DocumentLoader documentId={route.params.documentId} withPositions>
    {document => <SignatureForm document={document} />}
  </DocumentLoader>
);

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, padding: spacing.lg },
});
