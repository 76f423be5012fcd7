import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { WifiOffIcon } from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon={WifiOffIcon}
      color={colors.meals}
      title="Analysis needs a connection"
      message="You can send a photo once you’re back online."
    />
  );
}
