import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';
import { ISO_WEEKDAYS, type IsoWeekday } from '@/types/calendar';
import { toggleElement } from '@/utils/collections';
import { WEEKDAY_NAMES } from '@/utils/dateFormat';
import { triggerHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { surfaceStyles } from './surfaceStyles';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  weekdays: readonly IsoWeekday[];
  onChange: (weekdays: IsoWeekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  function handleToggle(weekday: IsoWeekday): void {
    triggerHaptic('selection');
    onChange(toggleElement(weekdays, weekday).sort());
  }

  return (
    <View style={styles.row}>
      {ISO_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            onPress={() => handleToggle(weekday)}
            style={styles.target}
          >
            <View style={[surfaceStyles.control, styles.circle, isSelected && surfaceStyles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? colors.primaryLight : colors.textOnHero}
                maxFontSizeMultiplier={1.5}
              >
                {WEEKDAY_NAMES[weekday].charAt(0)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen the row extends into the screen's padding, so that each target keeps 44 points.
  row: {
    width: '100%',
    minWidth: ISO_WEEKDAYS.length * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: { flex: 1, maxWidth: 56, minHeight: sizes.touchTarget, justifyContent: 'center', padding: 3 },
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
