import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ErrorScreen
      title="That page isn’t here"
      message="The link may be out of date. Your plan is just as you left it."
      actionLabel="Go to Today"
      onAction={() => router.dismissTo('/')}
    />
  );
}
