import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { HeroCard } from '@/components/ui/HeroCard';
import { MarkdownBody } from '@/components/ui/MarkdownBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LEGAL_PAGES } from '@/constants/legalPages';

export default function LegalPageScreen(): ReactElement {
  const page = LEGAL_PAGES.get(useLocalSearchParams<{ pageId: string }>().pageId);

  if (!page) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={page.title} />}>
      <HeroCard scene="privacy" label="In plain words" title={page.headline} />
      <MarkdownBody markdown={page.markdown} />
    </Screen>
  );
}
