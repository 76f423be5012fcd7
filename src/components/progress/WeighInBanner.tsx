import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { CheckIcon } from '@/components/ui/icons';
import { setWeighInMessage, useWeighInMessageStore } from '@/stores/weighInMessageStore';

/** Shows the message about the weight that was just saved, until the screen loses focus. */
export function WeighInBanner(): ReactElement | null {
  const message = useWeighInMessageStore((state) => state.message);
  useFocusEffect(useCallback(() => () => setWeighInMessage(null), []));

  return message === null ? null : <Banner icon={CheckIcon} message={message} />;
}
