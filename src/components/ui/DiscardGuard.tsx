import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';

import { navigateBack } from '@/utils/navigation';

import { ConfirmDialog } from './ConfirmDialog';
import { PenLineIcon } from './icons';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Lifts the guard and leaves the screen. */
  isFinished: boolean;
}

/** Asks before an editor with unsaved changes is left by its button, the back gesture or Android's back button. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      icon={PenLineIcon}
      title="Leave without saving?"
      message="Your changes aren’t saved yet."
      confirmation={{ label: 'Discard changes', onPress: () => discardChanges(blockedAction) }}
      cancelLabel="Keep editing"

      onCancel={() => setBlockedAction(null)}
    />
  );
}
