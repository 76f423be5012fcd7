import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MealRow } from '@/components/meals/MealRow';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { CameraIcon, TrashIcon } from '@/components/ui/icons';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { loadMealPage, removeMeal } from '@/services/meals/mealHistory';
import type { MealAnalysis } from '@/types/meal';

function openMealPhoto(): void {
  router.navigate('/meals/photo');
}

export default function MealHistoryScreen(): ReactElement {
  const meals = usePagedQuery(['meals'], loadMealPage);
  const [mealToDelete, setMealToDelete] = useState<MealAnalysis | null>(null);
  const { mutate: deleteMeal } = useServiceMutation(removeMeal, { onMutate: () => setMealToDelete(null) });

  return (
    <>
      <ListScreen
        {...meals}
        header={
          <ScreenHeader
            title="Meal journal"
            trailing={<IconButton icon={CameraIcon} label="New meal photo" onPress={openMealPhoto} />}
          />
        }
        initialRowCount={4}
        getKey={(meal) => meal.id}
        renderRow={(meal) => <MealRow meal={meal} onDelete={() => setMealToDelete(meal)} />}
        emptyState={
          <HeroCard
            scene="emptyPlate"
            label="Your meals"
            title="Nothing saved yet"
            body="Ideas that you want to keep appear here, on this phone only."
          >
            <Button variant="light" label="Photograph a meal" onPress={openMealPhoto} />
          </HeroCard>
        }
      />
      {mealToDelete && (
        <ConfirmDialog
          icon={TrashIcon}
          title="Delete this meal?"
          message="Its photo and suggestion are removed from this phone."
          confirmation={{ label: 'Delete', onPress: () => deleteMeal(mealToDelete) }}
          cancelLabel="Keep it"

          onCancel={() => setMealToDelete(null)}
        />
      )}
    </>
  );
}
