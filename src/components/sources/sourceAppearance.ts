import type { SceneName } from '@/components/illustrations/Scene';
import {
  DropletIcon,
  FootprintsIcon,
  MoonIcon,
  ScaleIcon,
  SproutIcon,
  UtensilsIcon,
  type LucideIcon,
} from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import type { EvidenceStrength, SourceSubject } from '@/types/sourceNote';

interface SubjectAppearance {
  name: string;
  icon: LucideIcon;
  color: string;
  scene: SceneName;
}

export const SUBJECT_APPEARANCES: Record<SourceSubject, SubjectAppearance> = {
  weight: { name: 'Weight', icon: ScaleIcon, color: colors.strength, scene: 'trend' },
  meals: { name: 'Meals', icon: UtensilsIcon, color: colors.meals, scene: 'meal' },
  movement: { name: 'Movement', icon: FootprintsIcon, color: colors.movement, scene: 'walk' },
  sleep: { name: 'Sleep and rest', icon: MoonIcon, color: colors.sleep, scene: 'winddown' },
  cycle: { name: 'Cycle and hormones', icon: DropletIcon, color: colors.cycle, scene: 'care' },
  habits: { name: 'Habits', icon: SproutIcon, color: colors.primary, scene: 'restart' },
};

export const EVIDENCE_STRENGTH_LABELS: Record<EvidenceStrength, string> = {
  good: 'Good evidence',
  moderate: 'Moderate evidence',
  limited: 'Limited evidence',
  weak: 'Weak evidence',
};
