import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';

import { devServices } from '../devServices';
import { MEAL_SERVER_ADDRESSES, useDevSettings } from '../devSettings';
import { BILLING_OUTCOMES } from '../fakes/fakeBilling';
import { SAMPLE_HISTORIES } from '../replay/sampleHistories';

import { advanceClock, loadSampleHistory, setSubscription } from './devActions';
import { SettingSelector } from './SettingSelector';

const CLOCK_STEP_HOURS = { '+1 hour': 1, '+1 day': 24, '+3 days': 72, '+1 week': 168 };

interface DevPanelProps {
  relaunchAfter: (change: () => void | Promise<void>) => Promise<void>;
}

/** Sits below the app and takes its own space, so that it covers none of the app's controls. */
export function DevPanel({ relaunchAfter }: DevPanelProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderButton(label: string, onPress: () => void): ReactElement {
    return <Button key={label} isCompact variant="secondary" label={label} onPress={onPress} />;
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.handle}>
        <AppText variant="label" isCentered>
          Dev panel
        </AppText>
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={styles.content}>
          <Section title="Clock" caption={devServices.clock.getNow().toLocaleString()}>
            <Row gap="sm" isWrapping>
              {Object.entries(CLOCK_STEP_HOURS).map(([label, hourCount]) =>
                renderButton(label, () => relaunchAfter(() => advanceClock(hourCount))),
              )}
              {renderButton('Real time', () => relaunchAfter(() => void useDevSettings.setState({ clockOffsetMs: 0 })))}
            </Row>
          </Section>
          <Section title="Sample history" caption="Replaces all data">
            <Row gap="sm" isWrapping>
              {Object.values(SAMPLE_HISTORIES).map((sample) =>
                renderButton(sample.label, () => relaunchAfter(() => loadSampleHistory(sample))),
              )}
            </Row>
          </Section>
          <Section title="Subscription">
            <Row gap="sm" isWrapping>
              {renderButton('Grant subscription', () => setSubscription(true))}
              {renderButton('Expire subscription', () => setSubscription(false))}
            </Row>
          </Section>
          <SettingSelector title="Next purchase" name="billingOutcome" values={BILLING_OUTCOMES} />
          <SettingSelector
            title="Notifications in a browser"
            name="notificationPermission"
            values={['granted', 'denied']}
          />
          <SettingSelector
            title="Meal server (3001: npm run dev:meal-stub)"
            name="mealServerAddress"
            values={MEAL_SERVER_ADDRESSES}
          />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '42%', backgroundColor: colors.sheet },
  handle: { paddingVertical: spacing.sm },
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
