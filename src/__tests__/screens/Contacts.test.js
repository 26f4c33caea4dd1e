import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import { buildContact } from '../../features/contacts/contactRules';
import { selectRecords } from '../../features/records/recordsSelectors';
import { createId } from '../../utils/ids';
import { renderWithApp } from '../utils';
import { fillField, pressButton, pressByRole } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const CUSTOMER = buildContact({
  id: createId(),
  name: 'Birch Court',
  phone: '+49 (0)30 12 34',
  addresses: [{ type: 'billing', street: 'Hof 3 & 4', city: 'Berlin' }],
});
const SUPPLIER = buildContact({
  id: createId(),
  name: 'Paint Depot',
  roles: ['supplier'],
});

const renderContacts = (contact = [CUSTOMER, SUPPLIER]) =>
  renderNavigation({ tab: 'Contacts', records: { contact } });

it('filters the list by role', async () => {
  await renderContacts();

  await pressByRole('radio', 'Suppliers');

  expect(screen.getByText('Paint Depot')).toBeOnTheScreen();
  expect(screen.queryByText('Birch Court')).toBeNull();
});

it('requires a name that is not blank', async () => {
  await renderContacts();
  await pressButton('Add contact');

  await fillField('Name', '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('opens a new contact after saving it', async () => {
  await renderContacts();
  await pressButton('Add contact');

  await fillField('Name', 'Oakwood School');
  await pressButton('Save');

  expect(
    screen.getByRole('heading', { name: 'Oakwood School' }),
  ).toBeOnTheScreen();
});

it('omits addresses and persons that were left empty', async () => {
  const { store } = await renderContacts([]);
  await pressButton('Add contact');

  await fillField('Name', ' Oakwood School ');
  await pressButton('Add person');
  await pressButton('Save');

  expect(selectRecords(store.getState(), 'contact')).toMatchObject([
    { name: 'Oakwood School', addresses: [], persons: [] },
  ]);
});

it.each([
  ['phone number', /Call/, 'tel:+49301234'],
  ['address', /Billing address/, 'maps:?q=Hof%203%20%26%204%2C%20Berlin'],
])(
  'opens the %s in the matching app',
  async (_description, rowName, expectedUrl) => {
    Linking.openURL.mockResolvedValue();
    await renderContacts();
    await pressButton(/^Birch Court/);

    await pressButton(rowName);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

it('creates a contact from the query of the picker and selects it', async () => {
  const onSelect = jest.fn();
  const { store } = await renderWithApp(
    <ContactPickerSheet
      role="supplier"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  await fillField('Search contacts', 'Timber Yard');
  await pressButton(/^New contact/);
  await pressButton('Save contact');

  const [contact] = selectRecords(store.getState(), 'contact');
  expect(onSelect).toHaveBeenCalledWith(
    expect.objectContaining({
      id: contact.id,
      name: 'Timber Yard',
      roles: ['supplier'],
    }),
  );
});
