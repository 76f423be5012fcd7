import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { CalendarIcon, MinusIcon, PlusIcon, ScaleIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { colors, fonts } from '@/constants/theme';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { useRemoveWeightEntry } from '@/hooks/useRemoveWeightEntry';
import { useWeighInForm } from '@/hooks/useWeighInForm';
import { closeSheet } from '@/stores/sheetStore';
import type { WeightUnit } from '@/types/profile';
import type { WeightEntry } from '@/types/weight';
import { formatWeight } from '@/utils/units';

const WEIGHT_STEPS: Record<WeightUnit, number> = { kg: 0.1, lb: 0.2 };

interface WeighInFormProps {
  units: WeightUnit;
  lastWeightKg: number;
  editedEntry: WeightEntry | null;
}

function describeDifference(differenceKg: number | null, units: WeightUnit): string {
  if (differenceKg === null) return 'Just a quick check, in case of a slip of the thumb.';
  return `That’s ${formatWeight(Math.abs(differenceKg), units)} from your trend. Just checking it isn’t a typo.`;
}

export const WeighInForm = memo(function WeighInForm({
  units,
  lastWeightKg,
  editedEntry,
}: WeighInFormProps): ReactElement {
  const today = useCalendarDate();
  const form = useWeighInForm(editedEntry ?? { date: today, weightKg: lastWeightKg }, units);
  const removeEntry = useRemoveWeightEntry();
  const title = editedEntry ? 'Edit entry' : 'Weigh in';

  function handleDelete(entry: WeightEntry): void {
    closeSheet();
    removeEntry(entry);
  }

  if (form.confirmation) {
    return (
      <SheetContent title={title} onClose={closeSheet}>
        <Banner
          icon={ScaleIcon}
          color={colors.strength}
          title={`Is ${form.weightText.trim()} ${units} right?`}
          message={describeDifference(form.confirmation.differenceKg, units)}
        />
        <Column gap="sm">
          <Button label="Yes, save it" onPress={form.submitWeight} />
          <Button variant="secondary" label="Change it" onPress={form.cancelConfirmation} />
        </Column>
      </SheetContent>
    );
  }

  return (
    <SheetContent
      title={title}
      onClose={closeSheet}
      footer={
        <>
          <Button label="Save weight" isBusy={form.isSaving} onPress={form.submitWeight} />
          {editedEntry && (
            <TextButton label="Delete this entry" color={colors.danger} onPress={() => handleDelete(editedEntry)} />
          )}
        </>
      }
    >
      <Column gap="sm">
        <Row>
          <IconButton
            isRepeatable
            icon={MinusIcon}
            label="Decrease weight"
            onPress={() => form.stepWeight(-WEIGHT_STEPS[units])}
          />
          <Column isFlexible>
            <TextField
              label="Weight"
              suffix={units}
              inputMode="decimal"
              selectTextOnFocus
              maxFontSizeMultiplier={1}
              value={form.weightText}
              isInvalid={form.errorMessage !== undefined}
              onChangeText={form.setWeightText}
              style={styles.input}
            />
          </Column>
          <IconButton
            isRepeatable
            icon={PlusIcon}
            label="Increase weight"
            onPress={() => form.stepWeight(WEIGHT_STEPS[units])}
          />
        </Row>
        <ErrorText message={form.errorMessage} />
      </Column>
      <ListCard>
        <DateTimeRow
          mode="date"
          icon={CalendarIcon}
          color={colors.strength}
          title="Date"
          value={form.date}
          onChange={form.setDate}
        />
      </ListCard>
    </SheetContent>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 80, fontFamily: fonts.extraBold, fontSize: 38, textAlign: 'center' },
});
