import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import type { MealAnalysis } from '@/types/meal';
import { formatRelativeDate, formatTime } from '@/utils/dateFormat';
import { toLocalDate } from '@/utils/localDate';
import { toLocalTime } from '@/utils/localTime';

interface MealRowProps {
  meal: MealAnalysis;
  onDelete: () => void;
}

export function MealRow({ meal, onDelete }: MealRowProps): ReactElement {
  const { fileStorage, locale } = useServices();
  const takenAt = new Date(meal.takenAt);
  const dateText = formatRelativeDate(toLocalDate(takenAt), useCalendarDate(), locale);

  return (
    <Column gap="sm" style={styles.row}>
      {meal.photoUri !== null && (
        <Image
          accessibilityLabel="Your meal"
          source={fileStorage.resolvePhotoUri(meal.photoUri)}
          cachePolicy="none"
          style={styles.photo}
        />
      )}
      <Row>
        <Column isFlexible>
          <AppText
            variant="caption"
            color={colors.meals}
          >{`${dateText} · ${formatTime(toLocalTime(takenAt), locale)}`}</AppText>
          <AppText variant="heading">{meal.suggestion}</AppText>
        </Column>
        <IconButton icon={TrashIcon} label="Delete meal" onPress={onDelete} />
      </Row>
      <AppText>{meal.reason}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  photo: { aspectRatio: 16 / 9, borderRadius: radii.control, backgroundColor: colors.sheet },
});
