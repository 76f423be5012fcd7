import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BookOpenIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { colors, spacing } from '@/constants/theme';
import type { SourceTopic } from '@/types/sourceNote';

interface SourceNoteLinkProps {
  topic: SourceTopic;
  label?: string;
}

export function SourceNoteLink({ topic, label = 'Read the source note' }: SourceNoteLinkProps): ReactElement {
  return (
    <Row style={styles.link}>
      <TextButton
        icon={BookOpenIcon}
        label={label}
        color={colors.textOnHero}
        onPress={() => router.navigate(`/sources/${topic}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link keeps its 44-point target and takes only the height of its text.
  link: { marginVertical: -spacing.md },
});
