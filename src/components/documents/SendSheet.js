import { lruMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { listEmailAddresses } from '../../features/contacts/contactRules';
import {
  useGetMailTextQuery,
  useSendDocumentMutation,
} from '../../features/documents/documentsApi';
import { useSignatures } from '../../features/documents/documentsHooks';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import {
  parseRecipients,
  validateRecipients,
} from '../../features/documents/recipients';
import { useRecord } from '../../features/records/recordsHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { useIsOnline } from '../../features/sync/syncHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { createId } from '../../utils/ids';
import { Chip, ChipRow, Notice } from '../common';
import { FormSheet, FormSwitchField, FormTextField } from '../forms';

export const SendSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [sendDocument] = useSendDocumentMutation();
  // A retry of the same mail reuses its key; an edited mail gets a new one.
  const [getIdempotencyKey] = useState(() => lruMemoize(() => createId()));
  const contact = useRecord('contact', document.contactId);
  const knownAddresses = contact ? listEmailAddresses(contact) : [];
  const canSaveAddress = Boolean(contact) && knownAddresses.length === 0;
  const [signature] = useSignatures(document.id);
  const { data: standardText } = useGetMailTextQuery(document.id, {
    skip: !isOnline,
  });
  const form = useForm({
    values: {
      recipients: knownAddresses[0] ?? '',
      subject: '',
      message: '',
      isSignedCopy: true,
      savesAddress: true,
      ...standardText,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const recipients = parseRecipients(form.watch('recipients'));
  const suggestions = knownAddresses.filter(
    address => !recipients.includes(address),
  );

  const addRecipient = address =>
    form.setValue('recipients', [...recipients, address].join(', '), {
      shouldValidate: true,
    });

  const submitMail = async ({
    subject,
    message,
    isSignedCopy,
    savesAddress,
  }) => {
    const signatureId = isSignedCopy ? signature?.id : undefined;
    await sendDocument({
      documentId: document.id,
      idempotencyKey: getIdempotencyKey(
        recipients.join(),
        subject,
        message,
        signatureId,
      ),
      signatureId,
      recipients,
      subject,
      message,
    }).unwrap();
    if (canSaveAddress && savesAddress) {
      await dispatch(
        saveRecord({
          entityType: 'contact',
          id: contact.id,
          changes: { email: recipients[0] },
        }),
      );
    }
    dispatch(synchronize());
    showToast('The e-mail is on its way');
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Send by e-mail"
      subtitle={`${getDocumentTitle(document)} is attached as a PDF`}
      submitLabel="Send e-mail"
      onSubmit={submitMail}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message="You’re offline. Sending needs a connection."
        />
      )}
      <FormTextField
        name="recipients"
        label="To"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Separate several addresses with a comma or a space."
        rules={{ validate: validateRecipients }}
      />
      {suggestions.length > 0 && (
        <ChipRow wrap>
          {suggestions.map(address => (
            <Chip
              key={address}
              icon="add"
              label={address}
              onPress={() => addRecipient(address)}
            />
          ))}
        </ChipRow>
      )}
      {canSaveAddress && (
        <FormSwitchField
          name="savesAddress"
          label="Save to the contact"
          hint={recipients[0]}
        />
      )}
      {signature && (
        <FormSwitchField
          name="isSignedCopy"
          label="Attach the signed copy"
          hint={`Signed by ${signature.signerName}`}
        />
      )}
      <FormTextField
        name="subject"
        label="Subject"
        placeholder="Standard subject"
      />
      <FormTextField
        name="message"
        label="Message"
        placeholder="Leave empty to send a short standard message"
        multiline
      />
    </FormSheet>
  );
};
