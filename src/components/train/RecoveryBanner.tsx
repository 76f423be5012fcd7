import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BedIcon } from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import { hasShortSleep, isRecoveryDay } from '@/domain/checkIn';
import type { CheckIn } from '@/types/checkIn';

interface RecoveryBannerProps {
  checkIn: CheckIn | null;
}

export function RecoveryBanner({ checkIn }: RecoveryBannerProps): ReactElement | null {
  if (!checkIn || !isRecoveryDay(checkIn)) return null;
  const cause = hasShortSleep(checkIn) ? 'Your sleep was short' : 'Your energy is low';
  return (
    <Banner
      icon={BedIcon}
      color={colors.sleep}
      title="A recovery day"
      message={`${cause}, so today’s plan leaves strength out. Sessions are still open if you feel up to one.`}
    />
  );
}
