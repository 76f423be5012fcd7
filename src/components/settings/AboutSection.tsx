import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BookOpenIcon, FileTextIcon, LockIcon, StethoscopeIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';

const ABOUT_LINKS = [
  { path: '/sources', icon: BookOpenIcon, title: 'Source notes', caption: 'The research, and how strong it is' },
  { path: '/legal/disclaimer', icon: StethoscopeIcon, title: 'Disclaimer', caption: 'Support, not medical care' },
  { path: '/legal/privacy', icon: LockIcon, title: 'Privacy', caption: 'What stays on this phone' },
  { path: '/legal/terms', icon: FileTextIcon, title: 'Terms' },
];

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <ListCard>
        {ABOUT_LINKS.map(({ path, ...content }) => (
          <ListRow key={path} {...content} color={colors.sleep} onPress={() => router.navigate(path)} />
        ))}
      </ListCard>
      <AppText variant="caption" isCentered>{`Evenday ${Constants.expoConfig?.version}`}</AppText>
    </Section>
  );
}
