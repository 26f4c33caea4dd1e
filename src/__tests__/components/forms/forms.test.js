import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { CollapsibleSection } from '../../../components/common';
import {
  FormDateField,
  FormDecimalField,
  FormIntegerField,
  FormKeyValueField,
  FormMoneyField,
  FormPercentField,
  FormScreen,
  FormSheet,
  FormTextField,
  FormTimeField,
  CodeInput,
} from '../../../components/forms';
import { fillField, pressButton } from '../../utils/interactions';
import { renderScreen } from '../../utils/renderScreen';

jest.useFakeTimers();

const FIELDS = {
  decimal: FormDecimalField,
  money: FormMoneyField,
  percent: FormPercentField,
  integer: FormIntegerField,
  date: FormDateField,
  time: FormTimeField,
};
const TEXT_FIELD = <FormTextField required name="field" label="Field" />;

const TestForm = ({
  as: Container = FormScreen,
  defaultValue = '',
  ...props
}) => {
  const form = useForm({ defaultValues: { field: defaultValue } });
  return <Container form={form} title="Edit" {...props} />;
};

const renderForm = (field, { locale, onSubmit = jest.fn(), ...props } = {}) => {
  const navigation = renderScreen(
    <TestForm onSubmit={onSubmit} {...props}>
      {field}
    </TestForm>,
    { locale },
  );
  return { onSubmit, navigation };
};

const submitText = async text => {
  await fillField('Field', text);
  await pressButton('Save');
};

describe('form fields', () => {
  it.each([
    ['decimal', 'en-GB', '12,5', '12.5'],
    ['money', 'de-DE', '1.190', '1190'],
    ['integer', 'en-GB', '14', 14],
    ['date', 'en-GB', '09012027', '2027-01-09'],
    ['date', 'en-US', '09012027', '2027-09-01'],
    ['date', 'de-DE', '9.1.27', '2027-01-09'],
    ['time', 'en-GB', '730', '07:30'],
    ['time', 'en-GB', '16', '16:00'],
  ])(
    '%s field in %s submits %j as %j',
    async (kind, locale, text, expected) => {
      const Field = FIELDS[kind];
      const { onSubmit } = renderForm(<Field name="field" label="Field" />, {
        locale,
      });

      await submitText(text);

      expect(onSubmit).toHaveBeenCalledWith({ field: expected });
    },
  );

  it.each([
    ['decimal', '1.2.3', 'Enter a number.'],
    ['decimal', '-1', 'Enter 0 or more.'],
    ['decimal', '1000000000000', 'This number is too large.'],
    ['money', '0.125', 'Use at most 2 decimals.'],
    ['percent', '101', 'Enter 100 or less.'],
    ['integer', '1.5', 'Enter a whole number.'],
    ['date', '31022027', 'Enter a valid date as DD/MM/YYYY.'],
    ['time', '2460', 'Enter a time like 07:30.'],
  ])('%s field rejects %j', async (kind, text, expected) => {
    const Field = FIELDS[kind];
    renderForm(<Field name="field" label="Field" />);

    await submitText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('rejects text that exceeds maxLength', async () => {
    renderForm(<FormTextField name="field" label="Field" maxLength={4} />);

    await submitText('Mill Lane');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 4 characters.',
    );
  });

  it('rejects whitespace in a required field', async () => {
    renderForm(TEXT_FIELD);

    await submitText('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  });

  it('shows how an ambiguous number is parsed', async () => {
    renderForm(<FormMoneyField name="field" label="Field" />);

    await fillField('Field', '1,190');

    expect(screen.getByText('Read as 1190.00')).toBeOnTheScreen();
  });

  it('shows the parsed number after blur', async () => {
    renderForm(<FormMoneyField name="field" label="Field" />);
    await fillField('Field', '8,4');

    fireEvent(screen.getByLabelText('Field'), 'blur');

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('8.40');
  });

  it('negates a number with the sign button', async () => {
    renderForm(<FormMoneyField allowNegative name="field" label="Field" />, {
      defaultValue: '50',
    });

    await pressButton('Change sign');

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('-50.00');
  });

  it('takes a date from the calendar', async () => {
    renderForm(<FormDateField name="field" label="Field" />, {
      defaultValue: '2027-01-09',
    });
    await pressButton('Open calendar');

    await pressButton(/20 January 2027/);

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('20/01/2027');
  });

  it('steps the calendar to the next month', async () => {
    renderForm(<FormDateField name="field" label="Field" />, {
      defaultValue: '2027-01-31',
    });
    await pressButton('Open calendar');

    await pressButton('Next month');

    expect(
      screen.getByRole('button', { name: /28 February 2027/ }),
    ).toBeOnTheScreen();
  });

  it('rejects a duplicate key', async () => {
    const defaultValue = [
      { key: 'Color', value: 'White' },
      { key: 'color', value: 'Grey' },
    ];
    renderForm(<FormKeyValueField name="field" />, { defaultValue });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“color” is listed twice.',
    );
  });

  it('completes a code that is pasted with spaces', async () => {
    const onComplete = jest.fn();
    renderScreen(<CodeInput onChange={jest.fn()} onComplete={onComplete} />);

    await fillField('Code', ' 481 726');

    expect(onComplete).toHaveBeenCalledWith('481726');
  });
});

describe('FormScreen', () => {
  it('expands a collapsed section that contains the first error', async () => {
    renderForm(
      <CollapsibleSection title="More">{TEXT_FIELD}</CollapsibleSection>,
    );

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'More' })).toBeExpanded();
  });

  it('shows a failed save', async () => {
    renderForm(TEXT_FIELD, {
      onSubmit: () => Promise.reject(new Error('Storage is full.')),
    });

    await submitText('Mill Lane');

    expect(screen.getByText('Storage is full.')).toBeOnTheScreen();
  });

  it('shows the field errors of a failed save', async () => {
    const error = {
      message: 'Check your input.',
      fieldErrors: { field: 'Already in use.' },
    };
    renderForm(TEXT_FIELD, { onSubmit: () => Promise.reject(error) });

    await submitText('M-1040');

    expect(screen.getByText('Already in use.')).toBeOnTheScreen();
  });

  it('ignores the return key while a save is in progress', async () => {
    const { onSubmit } = renderForm(TEXT_FIELD, {
      onSubmit: jest.fn(() => new Promise(() => {})),
    });
    await submitText('Mill Lane');

    fireEvent(screen.getByLabelText('Field'), 'submitEditing');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Previous'],
  ])('after Back and %s, the route is %s', async (buttonName, expected) => {
    const { navigation } = renderForm(TEXT_FIELD);
    await fillField('Field', 'Mill Lane');

    await pressButton('Back');
    await pressButton(buttonName);

    expect(navigation.getCurrentRoute().name).toBe(expected);
  });

  it('lets onSubmit navigate without a confirmation', async () => {
    const { navigation } = renderForm(TEXT_FIELD, {
      onSubmit: () => navigation.goBack(),
    });

    await submitText('Mill Lane');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  it('goes back without a confirmation after a save', async () => {
    const { navigation } = renderForm(TEXT_FIELD);
    await submitText('Mill Lane');

    await pressButton('Back');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });
});

describe('FormSheet', () => {
  it('asks before discarding changes', async () => {
    renderForm(TEXT_FIELD, { as: FormSheet, onClose: jest.fn() });
    await fillField('Field', 'Primer');

    await pressButton('Close');

    expect(screen.getByRole('heading')).toHaveTextContent('Discard changes?');
  });
});

describe('screen reader announcements', () => {
  const expectAnnouncement = message =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(message, { queue: true });

  it('announces a field error with the label of the field', async () => {
    renderForm(<FormTextField required name="field" label="Street" />);

    await pressButton('Save');

    expectAnnouncement('Street: Fill this in.');
  });

  it('announces a failed save', async () => {
    renderForm(TEXT_FIELD, {
      onSubmit: jest.fn().mockRejectedValue(new Error('The phone is full.')),
    });

    await submitText('Mill Lane');

    expectAnnouncement('The phone is full.');
  });
});
