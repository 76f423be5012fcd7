import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AppText } from './AppText';
import { Column } from './Column';
import { ChevronRightIcon } from './icons';
import { IconTile, type IconTileProps } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_WIDTH_FOR_ICON = 240;
const CHEVRON = <ChevronRightIcon size={20} color={colors.textSecondary} />;

export interface ListRowContent extends Partial<IconTileProps> {
  title: string;
  caption?: string;
}

interface ListRowProps extends ListRowContent, Omit<TouchableProps, 'children'> {
  titleColor?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  color,
  title,
  titleColor,
  caption,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_ICON);
  const content = (
    <>
      {!isNarrow && (icon ? <IconTile icon={icon} color={color} /> : leading)}
      <Column isFlexible style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </Column>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
      {trailing === undefined && CHEVRON}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A trailing control that would leave the text narrower than this moves to a second line.
  text: { minWidth: 72 },
  row: {
    minHeight: 66,
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
