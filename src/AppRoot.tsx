import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import type { Services } from '@/services/interfaces';

const routes = require.context('./app', true, /\.tsx$/);

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
