import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText variant="caption" color={colors.danger} role="alert">
      {message}
    </AppText>
  );
}
