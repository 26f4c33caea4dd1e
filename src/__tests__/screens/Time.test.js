import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../features/catalog/productRules';
import { selectRecords } from '../../features/records/recordsSelectors';
import { buildSite } from '../../features/sites/siteRules';
import { createId } from '../../utils/ids';
import { CUSTOMER } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';
import { buildStoredEntry } from '../utils/timeFixtures';

jest.useFakeTimers();

const SITE = buildSite({
  id: createId(),
  name: 'Mill Lane 14',
  contactId: CUSTOMER.id,
});

const setClock = time => jest.setSystemTime(new Date(`2027-01-04T${time}`));

const getEntries = store => selectRecords(store.getState(), 'timeEntry');

describe('the timer', () => {
  const startTimerAt = async time => {
    setClock(time);
    const result = await renderNavigation();
    await pressButton('Start timer');
    await pressButton('Start');
    return result;
  };

  it('saves a pause as the break', async () => {
    const { store } = await startTimerAt('07:30');
    setClock('12:00');
    await pressButton('Pause');
    setClock('12:30');
    await pressButton('Resume');
    setClock('16:00');

    await pressButton('Stop timer');

    expect(getEntries(store)).toMatchObject([{ breakMin: 30, minutes: 480 }]);
  });

  it('keeps later work when an overlong interval is shortened', async () => {
    const { store } = await startTimerAt('07:30');
    jest.setSystemTime(new Date('2027-01-05T07:00'));
    await pressButton('Pause');
    await pressButton('Resume');
    jest.setSystemTime(new Date('2027-01-05T09:00'));
    await pressButton('Stop timer');
    await fillField('End', '16:00');

    await pressButton('Save');

    expect(getEntries(store)).toContainEqual(
      expect.objectContaining({ date: '2027-01-05', minutes: 120 }),
    );
  });

  const stopAfterThreeDays = async endTime => {
    const result = await startTimerAt('07:30');
    jest.setSystemTime(new Date('2027-01-07T08:00'));
    await pressButton('Stop timer');
    await fillField('End', endTime);
    await pressButton('Save');
    return result;
  };

  it('saves only up to the entered end after running for days', async () => {
    const { store } = await stopAfterThreeDays('16:00');

    expect(getEntries(store)).toMatchObject([
      { date: '2027-01-04', start: '07:30', end: '16:00' },
    ]);
  });

  it('rejects an end before the start after running for days', async () => {
    await stopAfterThreeDays('07:00');

    expect(screen.getByText(/^Enter an end after/)).toBeOnTheScreen();
  });
});

describe('unbilled hours', () => {
  const openUnbilledHours = async product => {
    const result = await renderNavigation({
      records: {
        contact: [CUSTOMER],
        site: [SITE],
        timeEntry: [buildStoredEntry({ siteId: SITE.id })],
        product,
      },
    });
    await pressButton(/Hours not billed yet/);
    return result;
  };

  it('can be marked as not billable', async () => {
    const { store } = await openUnbilledHours([]);

    await pressButton('Mark as not billable');

    expect(getEntries(store)).toMatchObject([{ isNonBillable: true }]);
  });

  it('are priced at the only hourly rate of the catalog', async () => {
    await openUnbilledHours([
      buildProduct({ id: createId(), kind: 'labor', sellPrice: '60' }),
    ]);

    await pressButton(/^Continue with/);

    expect(screen.getByLabelText('Price per hour')).toHaveDisplayValue('60.00');
  });
});
