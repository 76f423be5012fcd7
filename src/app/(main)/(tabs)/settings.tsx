import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { DataSection } from '@/components/settings/DataSection';
import { ProfileSectionList } from '@/components/settings/ProfileSectionList';
import { RemindersRow } from '@/components/settings/RemindersRow';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { useProfile } from '@/hooks/useProfile';

export default function SettingsScreen(): ReactElement {
  const profile = useProfile();

  if (!profile) return <Screen />;
  return (
    <Screen>
      <TabHeader caption="No account, no ads" title="Settings" />
      <Section title="Your plan">
        <ProfileSectionList group="plan" profile={profile}>
          <RemindersRow />
        </ProfileSectionList>
      </Section>
      <Section title="Your body">
        <ProfileSectionList group="body" profile={profile} />
      </Section>
      <SubscriptionSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
