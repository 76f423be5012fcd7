import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { CameraIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';

export const MealSection = memo(function MealSection(): ReactElement {
  return (
    <Section title="Meals" action={{ label: 'Journal', onPress: () => router.navigate('/meals') }}>
      <ListCard>
        <ListRow
          icon={CameraIcon}
          color={colors.meals}
          title="Meal photo"
          caption="Get one practical change"
          onPress={() => router.navigate('/meals/photo')}
        />
      </ListCard>
    </Section>
  );
});
