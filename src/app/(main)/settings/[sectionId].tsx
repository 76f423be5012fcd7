import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ProfileEditor } from '@/components/settings/ProfileEditor';
import { PROFILE_SECTIONS } from '@/components/settings/profileSections';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';

export default function ProfileSectionScreen(): ReactElement {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  const profile = useProfile();
  const section = PROFILE_SECTIONS.find(({ id }) => id === sectionId);

  if (!section) return <NotFoundScreen />;
  return profile ? <ProfileEditor section={section} savedAnswers={profile} /> : <Screen />;
}
