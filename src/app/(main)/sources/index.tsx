import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EVIDENCE_STRENGTH_LABELS, SUBJECT_APPEARANCES } from '@/components/sources/sourceAppearance';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SOURCE_NOTES } from '@/constants/sourceNotes';

/** Lists every note, or only those in the comma-separated `topics` parameter. */
export default function SourceNoteListScreen(): ReactElement {
  const { topics } = useLocalSearchParams<{ topics?: string }>();
  const notes = Object.values(SOURCE_NOTES).filter((note) => topics?.split(',').includes(note.id) ?? true);
  const subjects = [...new Set(notes.map((note) => note.subject))];

  return (
    <Screen header={<ScreenHeader title="Source notes" />}>
      <AppText>
        What the research found, how strong it is, and how Evenday uses it. No clinician has reviewed these notes.
      </AppText>
      {subjects.map((subject) => {
        const { name, icon, color } = SUBJECT_APPEARANCES[subject];
        const subjectNotes = notes.filter((note) => note.subject === subject);
        return (
          <Section key={subject} title={name}>
            <ListCard>
              {subjectNotes.map((note) => (
                <ListRow
                  key={note.id}
                  icon={icon}
                  color={color}
                  title={note.topic}
                  caption={topics ? note.takeaway : EVIDENCE_STRENGTH_LABELS[note.evidenceStrength]}
                  onPress={() => router.navigate(`/sources/${note.id}`)}
                />
              ))}
            </ListCard>
          </Section>
        );
      })}
    </Screen>
  );
}
