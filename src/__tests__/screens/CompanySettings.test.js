import { act, screen } from '@testing-library/react-native';
import { selectCompany } from '../../features/company/companySelectors';
import { saveSetupStep } from '../../features/company/companyThunks';
import { synchronize } from '../../features/sync/syncThunks';
import { createTestStore, TEST_COMPANY } from '../utils';
import { fillField, pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const openSection = async title => {
  const result = await renderNavigation({ tab: 'Settings' });
  await pressButton(title);
  return {
    ...result,
    getCompany: () => selectCompany(result.store.getState()),
  };
};

it('rejects an IBAN with wrong check digits', async () => {
  const { getCompany } = await openSection(/^Bank/);

  await fillField('IBAN', 'DE89 3704 0044 0532 0130 01');
  await pressButton('Save');

  expect(screen.getByText(/This IBAN isn’t valid/)).toBeOnTheScreen();
  expect(getCompany().iban).toBe('');
});

it('stores an IBAN in upper case without spaces', async () => {
  const { getCompany } = await openSection(/^Bank/);

  await fillField('IBAN', 'de89 3704 0044 0532 0130 00');
  await pressButton('Save');

  expect(getCompany().iban).toBe('DE89370400440532013000');
});

it('keeps a field that another device changed while the form was open', async () => {
  const { getCompany, server, store } = await openSection(/^Bank/);
  server.updateRecord('company', TEST_COMPANY.id, { paymentTermDays: 30 });
  await act(() => store.dispatch(synchronize()));

  await fillField('Bank', 'Harbour Bank');
  await pressButton('Save');

  expect(getCompany()).toMatchObject({
    bankName: 'Harbour Bank',
    paymentTermDays: 30,
  });
});

it('moves the chosen default VAT rate to the front', async () => {
  const { getCompany } = await openSection(/^Tax/);

  await pressButton('Make 7% the usual rate');
  await pressButton('Save');

  expect(getCompany().defaultVat).toEqual(['7', '19', '0']);
});

it('keeps the currency when the country changes in Settings', async () => {
  const { getCompany } = await openSection(/^Name and logo/);

  await pressButton(/^Country/);
  await pressButton('Switzerland');
  await pressButton('Save');

  expect(getCompany()).toMatchObject({
    currency: 'EUR',
    address: { city: 'Dublin', country: 'CH' },
  });
});

describe('saveSetupStep', () => {
  it('applies the defaults of a changed country', async () => {
    const { store } = await createTestStore();

    await store.dispatch(saveSetupStep({ address: { country: 'CH' } }));

    expect(selectCompany(store.getState()).currency).toBe('CHF');
  });

  it('applies the chart of accounts of the country at the first step', async () => {
    const { store } = await createTestStore();

    await store.dispatch(saveSetupStep({ address: { country: 'DE' } }));

    expect(selectCompany(store.getState()).chartTemplate).toBe('skr03');
  });

  it('keeps edited VAT rates when the country is unchanged', async () => {
    const { store } = await createTestStore();

    await store.dispatch(saveSetupStep({ address: { country: 'IE' } }));

    expect(selectCompany(store.getState()).defaultVat).toEqual(
      TEST_COMPANY.defaultVat,
    );
  });
});
