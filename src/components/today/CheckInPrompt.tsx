import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { SparklesIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { surfaceStyles } from '@/components/ui/surfaceStyles';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { openSheet } from '@/stores/sheetStore';

const MIN_WIDTH_FOR_ICON = 375;
const BORDER_COLOR = applyOpacity(colors.primary, 0.4);

export function CheckInPrompt(): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_ICON);

  return (
    <Row gap={isNarrow ? 'xs' : 'md'} isWrapping style={[surfaceStyles.card, styles.card]}>
      {!isNarrow && <IconTile icon={SparklesIcon} />}
      <Column style={styles.text}>
        <AppText variant="row">How are you today?</AppText>
        <AppText variant="caption">Your plan adjusts to it</AppText>
      </Column>
      <Button isCompact label="Check in" onPress={() => openSheet('checkIn')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md, borderColor: BORDER_COLOR, borderTopColor: BORDER_COLOR },
  text: { flexGrow: 1, flexShrink: 1 },
});
