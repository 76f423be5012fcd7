import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Column } from './Column';
import type { LucideIcon } from './icons';
import { Row } from './Row';

interface BannerProps {
  icon: LucideIcon;
  color?: string;
  title?: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Banner({ icon: Icon, color = colors.primary, title, message, children }: BannerProps): ReactElement {
  useAnnouncement(title ?? message);

  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: applyOpacity(color, 0.09), borderColor: applyOpacity(color, 0.3) }]}
    >
      <Icon size={20} color={color} />
      <Column gap="md" isFlexible>
        <Column gap="xs">
          {title !== undefined && <AppText variant="row">{title}</AppText>}
          <AppText color={colors.textOnHero}>{message}</AppText>
        </Column>
        {children && <Row isWrapping>{children}</Row>}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
