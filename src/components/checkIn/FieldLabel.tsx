import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { LucideIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';

export interface FieldLabelProps {
  icon: LucideIcon;
  color: string;
  label: string;
}

export function FieldLabel({ icon: Icon, color, label }: FieldLabelProps): ReactElement {
  return (
    <Row gap="sm">
      <Icon size={18} color={color} />
      <AppText variant="row">{label}</AppText>
    </Row>
  );
}
