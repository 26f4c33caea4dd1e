export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  iconTile: 40,
  topBar: 56,
  fab: 56,
};
