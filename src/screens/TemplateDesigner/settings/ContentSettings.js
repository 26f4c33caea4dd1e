import { useWatch } from 'react-hook-form';
import {
  FormField,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { ImageField } from '../../../components/media/ImageField';
import { FormFieldSelect } from './FieldPicker';
import { TokenTextField } from './TokenTextField';

export const TextSettings = ({ fields }) => (
  <TokenTextField
    name="text"
    label="Text"
    hint="A field in [brackets] is filled in when you print."
    required="Enter a text."
    fields={fields}
  />
);

export const FieldSettings = ({ fields }) => (
  <>
    <FormFieldSelect name="field" label="Field" fields={fields} />
    <FormTextField
      name="label"
      label="Label"
      hint="Printed in front of the value."
    />
  </>
);

export const ImageSettings = () => {
  const isLogo = useWatch({ name: 'isLogo' });
  return (
    <>
      <FormSwitchField
        name="isLogo"
        label="Use the company logo"
        hint="Turn this off to choose another picture."
      />
      {!isLogo && (
        <FormField
          as={ImageField}
          name="imageUrl"
          label="Picture"
          required="Add a picture."
        />
      )}
    </>
  );
};

export const SignatureSettings = () => (
  <FormTextField
    name="label"
    label="Text under the line"
    placeholder="Date and signature"
  />
);
