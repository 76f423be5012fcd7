import { GaugeIcon, CameraIcon, ListChecksIcon, NotebookTextIcon, Repeat2Icon } from '@/components/ui/icons';
import type { ListRowContent } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { PremiumFeature } from '@/types/billing';

export const PREMIUM_FEATURE_ROWS: Record<PremiumFeature, ListRowContent> = {
  fullChecklist: { icon: ListChecksIcon, title: 'The full checklist', caption: 'Every idea picked for your day' },
  weeklyReviews: {
    icon: NotebookTextIcon,
    color: colors.sleep,
    title: 'Weekly reviews',
    caption: 'Your week, and one change for the next',
  },
  stageAdjustments: {
    icon: GaugeIcon,
    color: colors.cycle,
    title: 'A pace that adjusts',
    caption: 'Choose it, and get help at a plateau',
  },
  trainingVariety: {
    icon: Repeat2Icon,
    color: colors.strength,
    title: 'Swaps and more sessions',
    caption: 'Change any exercise that doesn’t suit',
  },
  unlimitedAnalyses: { icon: CameraIcon, color: colors.meals, title: 'More meal photos', caption: 'No daily limit' },
};
