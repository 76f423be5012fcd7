import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoisePlayerCard } from '@/components/rest/NoisePlayerCard';
import { NoiseTrackPicker } from '@/components/rest/NoiseTrackPicker';
import { WIND_DOWN_ICONS } from '@/components/rest/restIcons';
import { Volume1Icon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { colors } from '@/constants/theme';
import { WIND_DOWNS } from '@/constants/windDowns';
import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/hooks/useProfile';
import { formatTime } from '@/utils/dateFormat';

export default function RestScreen(): ReactElement {
  const { locale } = useServices();
  const profile = useProfile();

  if (!profile) return <Screen />;
  return (
    <Screen>
      <TabHeader caption={`Bedtime ${formatTime(profile.bedTime, locale)}`} title="Rest" />
      <NoisePlayerCard />
      <NoiseTrackPicker />
      <Section title="Wind down">
        <ListCard>
          {Object.values(WIND_DOWNS).map(({ id, title, durationMinutes, occasion }) => (
            <ListRow
              key={id}
              icon={WIND_DOWN_ICONS[id]}
              color={colors.sleep}
              title={title}
              caption={`${durationMinutes} minutes · ${occasion}`}
              onPress={() => router.navigate(`/wind-down/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Volume1Icon}
          color={colors.textSecondary}
          title="A low volume is best"
          caption="What’s known about noise and sleep"
          onPress={() => router.navigate('/sources/noise')}
        />
      </ListCard>
    </Screen>
  );
}
