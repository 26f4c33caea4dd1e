export const colors = {
  brand: '#143F45',
  brandDark: '#0F3236',
  brandMid: '#235A63',
  brandTint: '#E6F0F1',
  brandTintLight: '#F3F8F8',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B9D2D5',
  onBrandTrack: '#5E8C92',
  onBrandSurface: 'rgba(255, 255, 255, 0.14)',
  accent: '#D4AF37',

  background: '#F6F8F9',
  backgroundDark: '#DDE4E6',
  card: '#FFFFFF',
  divider: '#EEF0F2',
  border: '#E1E5E9',
  fieldBorder: '#CBD2D9',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',

  text: '#1A1A1A',
  textSecondary: '#5B6470',
  placeholder: '#6E7783',

  success: '#1E7A3C',
  successTint: '#E5F4E9',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  warning: '#8A5A00',
  warningTint: '#FFF3D6',
  info: '#1D5FBF',
  infoTint: '#E7F0FD',
};

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  brand: { foreground: colors.brand, background: colors.brandTint },
  neutral: { foreground: colors.textSecondary, background: colors.divider },
  success: { foreground: colors.success, background: colors.successTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  info: { foreground: colors.info, background: colors.infoTint },
};

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.08)',
  floating: '0 4px 10px rgba(15, 50, 54, 0.3)',
  // Fades out the content that scrolls under a sheet's footer.
  sheetFooter: `0 -6px 6px ${colors.card}`,
};
