import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import type { Profile } from '@/types/profile';

import { PROFILE_SECTIONS, type ProfileSection } from './profileSections';

interface ProfileSectionListProps {
  group: ProfileSection['group'];
  profile: Profile;
  /** Rows before those of the group. */
  children?: ReactNode;
}

export function ProfileSectionList({ group, profile, children }: ProfileSectionListProps): ReactElement {
  const { locale } = useServices();
  const sections = PROFILE_SECTIONS.filter((section) => section.group === group);

  return (
    <ListCard>
      {children}
      {sections.map(({ id, icon, color, title, describeValue }) => (
        <ListRow
          key={id}
          icon={icon}
          color={color}
          title={title}
          caption={describeValue(profile, locale)}
          onPress={() => router.navigate(`/settings/${id}`)}
        />
      ))}
    </ListCard>
  );
}
