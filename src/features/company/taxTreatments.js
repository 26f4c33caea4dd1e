export const TAX_TREATMENT_OPTIONS = [
  {
    value: 'standard',
    label: 'With VAT',
    subtitle: 'Each line is charged at its VAT rate',
  },
  {
    value: 'reverseCharge',
    label: 'Reverse charge',
    subtitle: 'The customer accounts for the VAT',
  },
  {
    value: 'exempt',
    label: 'No VAT',
    subtitle: 'Small or unregistered business',
  },
];

export const getTaxTreatmentLabel = taxTreatment =>
  TAX_TREATMENT_OPTIONS.find(option => option.value === taxTreatment)?.label;
