import { colors } from './colors';

export const printColors = { panel: colors.background };

/** The colors that the template designer offers for text and rules. */
export const INK_COLOR_OPTIONS = [
  { value: colors.text, label: 'Black' },
  { value: colors.textSecondary, label: 'Gray' },
  { value: colors.brand, label: 'Teal' },
  { value: colors.info, label: 'Blue' },
  { value: colors.danger, label: 'Red' },
];

/** The colors that the template designer offers for backgrounds. */
export const FILL_COLOR_OPTIONS = [
  { value: printColors.panel, label: 'Light gray' },
  { value: colors.brandTint, label: 'Light teal' },
  { value: colors.infoTint, label: 'Light blue' },
  { value: colors.warningTint, label: 'Light yellow' },
  { value: colors.dangerTint, label: 'Light red' },
];
