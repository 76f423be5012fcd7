import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);

  if (message === undefined) return null;
  return (
    <AppText variant="caption" color={colors.danger} role="alert">
      {message}
    </AppText>
  );
}
