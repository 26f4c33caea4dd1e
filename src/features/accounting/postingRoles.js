/**
 * The posting roles, as the assignment screen groups them. `accountType` is the
 * type that a role needs, and `hasRates` allows one account for each VAT rate.
 */
export const POSTING_ROLE_GROUPS = [
  {
    title: 'Sales',
    roles: [
      {
        role: 'revenue',
        label: 'Sales',
        accountType: 'revenue',
        hasRates: true,
      },
      {
        role: 'reverseChargeRevenue',
        label: 'Sales, reverse charge',
        accountType: 'revenue',
      },
      {
        role: 'exemptRevenue',
        label: 'Sales without VAT',
        accountType: 'revenue',
      },
      { role: 'feeIncome', label: 'Reminder fees', accountType: 'revenue' },
    ],
  },
  {
    title: 'Money',
    roles: [
      { role: 'bank', label: 'Bank and card', accountType: 'asset' },
      { role: 'cash', label: 'Cash', accountType: 'asset' },
      { role: 'receivables', label: 'Unpaid invoices', accountType: 'asset' },
      { role: 'payables', label: 'Unpaid bills', accountType: 'liability' },
    ],
  },
  {
    title: 'VAT',
    roles: [
      {
        role: 'outputVat',
        label: 'Output VAT',
        accountType: 'tax',
        hasRates: true,
      },
      {
        role: 'inputVat',
        label: 'Input VAT',
        accountType: 'tax',
        hasRates: true,
      },
      {
        role: 'reverseChargeOutputVat',
        label: 'Output VAT, reverse charge',
        accountType: 'tax',
      },
      {
        role: 'reverseChargeInputVat',
        label: 'Input VAT, reverse charge',
        accountType: 'tax',
      },
    ],
  },
  {
    title: 'Write-offs',
    roles: [
      {
        role: 'cashDiscount',
        label: 'Cash discounts',
        accountType: 'revenue',
        hasRates: true,
      },
      {
        role: 'reverseChargeCashDiscount',
        label: 'Cash discounts, reverse charge',
        accountType: 'revenue',
      },
      {
        role: 'badDebt',
        label: 'Bad debts',
        accountType: 'expense',
        hasRates: true,
      },
    ],
  },
  {
    title: 'Other',
    roles: [
      {
        role: 'expense',
        label: 'Bills without an account',
        accountType: 'expense',
      },
      {
        role: 'openingBalance',
        label: 'Opening balances',
        accountType: 'equity',
      },
    ],
  },
];

export const findAssignment = (assignments, role, vatRate = null) =>
  assignments.find(
    assignment => assignment.role === role && assignment.vatRate === vatRate,
  );

const listRates = ({ role, accountType }, assignments, companyRates) =>
  [
    ...new Set([
      ...companyRates,
      ...assignments
        .filter(assignment => assignment.role === role)
        .map(assignment => assignment.vatRate),
    ]),
  ].filter(rate => rate !== null && (accountType !== 'tax' || rate !== '0'));

/**
 * Returns one slot for each VAT rate of a role, followed by its default, whose
 * `vatRate` is null. `accountId` is the account in effect, and `assignment` is
 * undefined if the slot follows the default.
 */
export const listAssignmentSlots = (definition, assignments, companyRates) => {
  const fallback = findAssignment(assignments, definition.role);
  const rates = definition.hasRates
    ? listRates(definition, assignments, companyRates)
    : [];
  return [...rates, null].map(vatRate => {
    const assignment = findAssignment(assignments, definition.role, vatRate);
    const accountId = (assignment ?? fallback)?.accountId;
    return { ...definition, vatRate, assignment, accountId };
  });
};
