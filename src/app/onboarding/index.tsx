import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeScene } from '@/components/illustrations/WelcomeScene';
import { RestoreBackupFlow } from '@/components/settings/RestoreBackupFlow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FeatureList } from '@/components/ui/FeatureList';
import { LockIcon, SunIcon, SunriseIcon } from '@/components/ui/icons';
import { TextButton } from '@/components/ui/TextButton';
import { colors, sizes, spacing } from '@/constants/theme';

const FEATURES = [
  { icon: SunIcon, color: colors.meals, title: 'One priority a day', caption: 'Shaped by your sleep, hunger and time' },
  { icon: SunriseIcon, color: colors.primary, title: 'Pick up any day', caption: 'Time away never ends your plan' },
  { icon: LockIcon, color: colors.sleep, title: 'Yours alone', caption: 'No account. Your entries stay on this phone' },
];

export default function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.scene}>
          <View style={StyleSheet.absoluteFill}>
            <WelcomeScene />
          </View>
        </View>
        <Column gap="xl" style={styles.column}>
          <Column gap="sm">
            <AppText variant="label" color={colors.primary}>
              Evenday
            </AppText>
            <AppText variant="title" role="heading">
              {'A plan that bends\naround your life'}
            </AppText>
          </Column>
          <FeatureList features={FEATURES} />
        </Column>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <Button label="Set up my plan" onPress={() => router.navigate('/onboarding/questions')} />
        <RestoreBackupFlow>
          {(pickFile) => <TextButton label="Restore from a backup" onPress={pickFile} />}
        </RestoreBackupFlow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundDeep },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.md },
  scene: { flexGrow: 1, minHeight: 230 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenPadding,
  },
  footer: { paddingTop: spacing.md },
});
