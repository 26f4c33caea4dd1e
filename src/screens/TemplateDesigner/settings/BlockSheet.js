import { useForm } from 'react-hook-form';
import { CollapsibleSection, Notice } from '../../../components/common';
import { FormSheet, FormTextField } from '../../../components/forms';
import { getBlockTitle } from '../../../features/templates/blockDescriptions';
import {
  applyBlockFormValues,
  toBlockFormValues,
} from '../../../features/templates/blockFormValues';
import { BLOCK_TYPES } from '../../../features/templates/blockTypes';
import { ChartSettings } from './ChartSettings';
import { ConditionSettings } from './ConditionSettings';
import {
  FieldSettings,
  ImageSettings,
  SignatureSettings,
  TextSettings,
} from './ContentSettings';
import { FormulaSettings } from './FormulaSettings';
import { SpacingFields, StyleFields } from './StyleFields';
import { TableSettings } from './TableSettings';

const MAX_NAME_LENGTH = 100;

const SETTINGS_BY_TYPE = {
  text: TextSettings,
  field: FieldSettings,
  image: ImageSettings,
  condition: ConditionSettings,
  formula: FormulaSettings,
  table: TableSettings,
  chart: ChartSettings,
  signature: SignatureSettings,
};

/** Edits the content and style of `block`, and passes the result to `onSubmit`. */
export const BlockSheet = ({
  block,
  fields,
  preview,
  submitLabel,
  onSubmit,
  onClose,
}) => {
  const form = useForm({ defaultValues: toBlockFormValues(block, fields) });
  const { description, styleKeys } = BLOCK_TYPES[block.type];
  const Settings = SETTINGS_BY_TYPE[block.type];
  const warnings =
    preview?.warnings.filter(({ blockId }) => blockId === block.id) ?? [];

  const submitBlock = values => {
    onSubmit(applyBlockFormValues(block, values, fields));
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={getBlockTitle(block)}
      subtitle={description}
      submitLabel={submitLabel}
      onSubmit={submitBlock}
      onClose={onClose}
    >
      {warnings.map(({ message }) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {Settings && <Settings block={block} fields={fields} preview={preview} />}
      <StyleFields styleKeys={styleKeys} />
      <CollapsibleSection title="More settings" summary="Spacing and name">
        <SpacingFields hasWidth={!styleKeys.includes('width')} />
        <FormTextField
          name="name"
          label="Name"
          hint="Helps you find the block. It isn’t printed."
          maxLength={MAX_NAME_LENGTH}
        />
      </CollapsibleSection>
    </FormSheet>
  );
};
