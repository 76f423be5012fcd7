import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { EVIDENCE_STRENGTH_LABELS, SUBJECT_APPEARANCES } from '@/components/sources/sourceAppearance';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { MarkdownBody } from '@/components/ui/MarkdownBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SOURCE_NOTES } from '@/constants/sourceNotes';

export default function SourceNoteScreen(): ReactElement {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const note = Object.values(SOURCE_NOTES).find(({ id }) => id === topic);

  if (!note) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Source note" />}>
      <HeroCard
        scene={SUBJECT_APPEARANCES[note.subject].scene}
        label={EVIDENCE_STRENGTH_LABELS[note.evidenceStrength]}
        title={note.topic}
        body={note.takeaway}
      />
      <MarkdownBody markdown={note.summary} />
      <Section title="Sources">
        <Card>
          <MarkdownBody markdown={note.citation} />
        </Card>
      </Section>
    </Screen>
  );
}
