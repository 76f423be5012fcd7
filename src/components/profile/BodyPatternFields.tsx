import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import {
  CalendarIcon,
  DropletIcon,
  FootprintsIcon,
  MoonIcon,
  ThermometerSunIcon,
  UtensilsIcon,
  WindIcon,
} from '@/components/ui/icons';
import type { IconTileProps } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { BODY_PATTERN_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useProfileField } from '@/hooks/useProfileField';
import { BODY_PATTERNS, type BodyPattern } from '@/types/profile';
import { toggleElement } from '@/utils/collections';

const BODY_PATTERN_TILES: Record<BodyPattern, IconTileProps> = {
  eveningHunger: { icon: UtensilsIcon, color: colors.meals },
  stressEating: { icon: WindIcon, color: colors.primary },
  differentWeekends: { icon: CalendarIcon, color: colors.strength },
  cycleBloating: { icon: DropletIcon, color: colors.cycle },
  nightWaking: { icon: MoonIcon, color: colors.sleep },
  perimenopause: { icon: ThermometerSunIcon, color: colors.cycle },
  sensitiveKnees: { icon: FootprintsIcon, color: colors.movement },
};

export function BodyPatternFields(): ReactElement {
  const { value: bodyPatterns, setValue } = useProfileField('bodyPatterns');

  return (
    <ListCard>
      {BODY_PATTERNS.map((bodyPattern) => (
        <CheckRow
          key={bodyPattern}
          {...BODY_PATTERN_TILES[bodyPattern]}
          title={BODY_PATTERN_LABELS[bodyPattern].name}
          caption={BODY_PATTERN_LABELS[bodyPattern].effect}
          isChecked={bodyPatterns.includes(bodyPattern)}
          onToggle={() => setValue(toggleElement(bodyPatterns, bodyPattern))}
        />
      ))}
    </ListCard>
  );
}
