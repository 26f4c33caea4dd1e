import { dunningCommands } from '../../../features/dunning/dunningCommands';
import {
  buildDunningItems,
  groupByLevel,
  listReminderRecipients,
} from '../../../features/dunning/dunningRules';
import { groupByAge } from '../../../features/payments/aging';
import { paymentCommands } from '../../../features/payments/paymentCommands';
import {
  calculatePaymentOutcome,
  splitBalance,
} from '../../../features/payments/paymentRules';
import { addDays } from '../../../utils/dates';
import {
  buildFinalInvoice,
  CUSTOMER,
  TIMESTAMP,
} from '../../utils/documentFixtures';

const TODAY = '2027-03-15';
const LEVELS = [
  { level: 1, days: 14, fee: '5' },
  { level: 2, days: 28, fee: '10' },
];

const buildLateInvoice = (daysLate, fields) =>
  buildFinalInvoice({ dueDate: addDays(TODAY, -daysLate), ...fields });

const buildItem = (invoice, lastReminderDate) =>
  buildDunningItems([invoice], {
    levels: LEVELS,
    lastReminderDates: { [invoice.id]: lastReminderDate },
    today: TODAY,
  })[0];

describe('payments', () => {
  it.each([
    ['0', '1190', '5'],
    ['1190', '0', '5'],
    ['1192', '0', '3'],
    ['1200', '0', '0'],
  ])(
    'cover the invoice before its fee: %s paid leaves %s and %s',
    (paidTotal, ...expected) => {
      const { principal, fees } = splitBalance(
        buildFinalInvoice({ paidTotal, feeTotal: '5' }),
      );

      expect([String(principal), String(fees)]).toEqual(expected);
    },
  );

  it.each([
    ['recover a bad debt', { kind: 'badDebt' }, '0'],
    ['leave a cash discount alone', { kind: 'cashDiscount' }, '-100'],
    [
      'ignore a reversed bad debt',
      { kind: 'badDebt', reversedAt: TIMESTAMP },
      '-100',
    ],
  ])('%s', (_behavior, writeOff, expectedBalance) => {
    const invoice = buildFinalInvoice({ writtenOffTotal: '1190' });

    const { balance } = calculatePaymentOutcome(invoice, '100', [
      { ...writeOff, amount: '1190' },
    ]);

    expect(String(balance)).toBe(expectedBalance);
  });

  it('restore a recovered bad debt when they are reversed', () => {
    const invoice = buildFinalInvoice({
      paidTotal: '119',
      writtenOffTotal: '1071',
    });
    const payload = { amount: '119', recoveredAmount: '119', writeOffs: [] };

    const { writtenOffTotal } = paymentCommands.reversePayment
      .getEffects({ recordId: invoice.id, payload })
      .filter(({ entityType }) => entityType === 'document')
      .reduce(
        (record, { update }) => ({ ...record, ...update(record) }),
        invoice,
      );

    expect(writtenOffTotal).toBe('1190.00');
  });
});

describe('aging', () => {
  it('lists the oldest invoice of a group first', () => {
    const [newer, older] = [buildLateInvoice(2), buildLateInvoice(20)];

    expect(groupByAge([newer, older], TODAY)[0].items).toEqual([older, newer]);
  });

  it.each([
    [0, 'Not due yet'],
    [1, '1–30 days late'],
    [30, '1–30 days late'],
    [31, '31–60 days late'],
    [61, 'Over 60 days late'],
  ])('puts %i days late under "%s"', (daysLate, title) => {
    expect(groupByAge([buildLateInvoice(daysLate)], TODAY)).toMatchObject([
      { title },
    ]);
  });
});

describe('the next reminder', () => {
  it.each([
    [0, 14, false],
    [0, 15, true],
    [1, 28, false],
    [1, 29, true],
  ])(
    'after level %i, %i days late, has isDue %s',
    (dunningLevel, daysLate, expected) => {
      expect(
        buildItem(buildLateInvoice(daysLate, { dunningLevel })).isDue,
      ).toBe(expected);
    },
  );

  it('repeats the last level', () => {
    expect(
      buildItem(buildLateInvoice(90, { dunningLevel: 2 })).nextLevel.level,
    ).toBe(2);
  });

  it.each([
    [7, true],
    [8, false],
  ])(
    '%i days after the last has isRecentlyReminded %s',
    (daysAgo, expected) => {
      const item = buildItem(buildLateInvoice(90), addDays(TODAY, -daysAgo));

      expect(item.isRecentlyReminded).toBe(expected);
    },
  );

  it('is listed by level, highest first', () => {
    const items = [0, 1].map(dunningLevel =>
      buildItem(buildLateInvoice(40, { dunningLevel })),
    );

    const [first, second] = groupByLevel(items);

    expect([first.title, second.title]).toEqual([
      'Ready for reminder 2',
      'Ready for reminder 1',
    ]);
  });

  it('goes to the addresses that received the invoice', () => {
    const deliveries = [
      { status: 'sent', recipients: ['accounts@example.com'] },
      { status: 'failed', recipients: ['typo@example.com'] },
    ];

    expect(listReminderRecipients({ deliveries }, CUSTOMER)).toEqual([
      'accounts@example.com',
    ]);
  });

  it.each([
    ['a part payment', { paidTotal: '500' }, true],
    ['a reminder', { dunningLevel: 1 }, true],
    ['archiving', { archivedAt: TIMESTAMP }, false],
  ])(
    'after %s on another device has the expected needsReview',
    (_change, fields, expected) => {
      const payload = { reviewedBalance: '1190', reviewedLevel: 0 };

      expect(
        dunningCommands.createReminder.needsReview({
          record: buildFinalInvoice(fields),
          payload,
        }),
      ).toBe(expected);
    },
  );
});
