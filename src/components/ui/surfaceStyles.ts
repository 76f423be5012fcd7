import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii } from '@/constants/theme';

export const surfaceStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.borderHighlight,
    borderRadius: radii.card,
  },
  control: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderRadius: radii.control },
  selected: {
    backgroundColor: applyOpacity(colors.primary),
    borderColor: colors.primary,
    borderTopColor: colors.primary,
  },
});
