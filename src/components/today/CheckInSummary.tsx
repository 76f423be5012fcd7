import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import {
  BedIcon,
  ClockIcon,
  DropletIcon,
  LuggageIcon,
  MoonIcon,
  PenLineIcon,
  UtensilsIcon,
  ZapIcon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { hasHighEnergy, hasHighHunger, hasLowEnergy, hasPoorSleep } from '@/domain/checkIn';
import { openSheet } from '@/stores/sheetStore';
import type { CheckInAnswers } from '@/types/checkIn';

interface CheckInSummaryProps {
  checkIn: CheckInAnswers;
  cycleEnabled: boolean;
}

export function CheckInSummary({ checkIn, cycleEnabled }: CheckInSummaryProps): ReactElement {
  return (
    <Row gap="sm" isSpread isWrapping>
      <Row gap="sm" isWrapping style={styles.chips}>
        <Chip icon={BedIcon} color={colors.sleep} label={`${checkIn.sleepHours} h sleep`} />
        {hasPoorSleep(checkIn) && <Chip icon={MoonIcon} color={colors.sleep} label="Restless" />}
        {hasLowEnergy(checkIn) && <Chip icon={ZapIcon} color={colors.meals} label="Low energy" />}
        {hasHighEnergy(checkIn) && <Chip icon={ZapIcon} label="Good energy" />}
        {hasHighHunger(checkIn) && <Chip icon={UtensilsIcon} color={colors.meals} label="Hungry" />}
        {checkIn.schedule === 'busy' && <Chip icon={ClockIcon} color={colors.strength} label="Busy" />}
        {checkIn.schedule === 'travel' && <Chip icon={LuggageIcon} color={colors.strength} label="Travel" />}
        {cycleEnabled && checkIn.period && <Chip icon={DropletIcon} color={colors.cycle} label="Period" />}
      </Row>
      <IconButton icon={PenLineIcon} label="Edit check-in" onPress={() => openSheet('checkIn')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, flexBasis: 170 },
});
