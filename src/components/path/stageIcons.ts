import { CompassIcon, FlagIcon, RouteIcon, SproutIcon, type LucideIcon } from '@/components/ui/icons';
import type { Stage } from '@/types/plan';

export const STAGE_ICONS: Record<Stage, LucideIcon> = {
  adaptation: SproutIcon,
  activeLoss: RouteIcon,
  plateauReview: CompassIcon,
  maintenance: FlagIcon,
};
