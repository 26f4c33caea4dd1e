import { Fragment } from 'react';
import {
  FieldRow,
  FormDecimalField,
  FormSwitchField,
} from '../../../components/forms';
import { FILL_COLOR_OPTIONS } from '../../../constants/printColors';
import { ALIGNMENT_LABELS } from '../../../features/templates/blockDescriptions';
import {
  FONT_SIZE_LIMITS,
  MAX_MILLIMETERS,
} from '../../../features/templates/blockStyle';
import { FormColorField } from './ColorField';
import { FormSegmentedField } from './SegmentedField';

const LengthField = ({ styleKey, ...props }) => (
  <FormDecimalField
    name={`style.${styleKey}`}
    suffix="mm"
    placeholder="0"
    max={MAX_MILLIMETERS[styleKey]}
    maxDecimals={1}
    {...props}
  />
);

const FIELDS_BY_STYLE_KEY = {
  fontSize: (
    <FormDecimalField
      name="style.fontSize"
      label="Text size"
      suffix="pt"
      placeholder="Standard"
      hint="Normal text is 9.5 and a title 20."
      maxDecimals={1}
      {...FONT_SIZE_LIMITS}
    />
  ),
  weight: (
    <FormSegmentedField
      name="style.weight"
      label="Weight"
      labels={{ regular: 'Normal', bold: 'Bold' }}
    />
  ),
  align: (
    <FormSegmentedField
      name="style.align"
      label="Alignment"
      labels={ALIGNMENT_LABELS}
    />
  ),
  verticalAlign: (
    <FormSegmentedField
      name="style.verticalAlign"
      label="Line up at the"
      labels={{ top: 'Top', middle: 'Middle', bottom: 'Bottom' }}
    />
  ),
  color: <FormColorField name="style.color" label="Color" />,
  accentColor: <FormColorField name="style.accentColor" label="Color" />,
  backgroundColor: (
    <FormColorField
      name="style.backgroundColor"
      label="Background"
      emptyLabel="None"
      options={FILL_COLOR_OPTIONS}
    />
  ),
  borderColor: (
    <FormColorField name="style.borderColor" label="Frame" emptyLabel="None" />
  ),
  padding: <LengthField styleKey="padding" label="Space inside" />,
  cornerRadius: <LengthField styleKey="cornerRadius" label="Rounded corners" />,
  width: <LengthField styleKey="width" label="Width" placeholder="Automatic" />,
  height: (
    <LengthField styleKey="height" label="Height" placeholder="Automatic" />
  ),
};

export const StyleFields = ({ styleKeys }) =>
  styleKeys.map(key => (
    <Fragment key={key}>{FIELDS_BY_STYLE_KEY[key]}</Fragment>
  ));

export const SpacingFields = ({ hasWidth }) => (
  <>
    <FieldRow>
      <LengthField styleKey="spaceBefore" label="Space above" />
      <LengthField styleKey="spaceAfter" label="Space below" />
    </FieldRow>
    {hasWidth && FIELDS_BY_STYLE_KEY.width}
    <FormSwitchField
      name="style.keepWithNext"
      label="Keep with the next block"
      hint="No page break comes between them."
    />
  </>
);
