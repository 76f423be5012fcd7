import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/contexts/ServicesContext';
import { createQueryClient } from '@/hooks/queryClient';
import { useQueryFocus } from '@/hooks/useQueryFocus';
import type { Services } from '@/services/interfaces';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useQueryFocus();
  // A process that was killed during a flow leaves its temporary files.
  useEffect(() => void services.fileStorage.deleteTemporaryFiles(), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
