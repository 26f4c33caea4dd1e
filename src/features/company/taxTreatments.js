export const TAX_TREATMENT_OPTIONS = [
  {
    value: 'standard',
    label: 'With VAT',
    description: 'Each line is charged at its VAT rate',
  },
  {
    value: 'reverseCharge',
    label: 'Reverse charge',
    description: 'The customer accounts for the VAT',
  },
  {
    value: 'exempt',
    label: 'No VAT',
    description: 'Small or unregistered business',
  },
];

export const getTaxTreatmentLabel = taxTreatment =>
  TAX_TREATMENT_OPTIONS.find(option => option.value === taxTreatment)?.label;
