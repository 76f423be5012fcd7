import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ArchiveRestoreIcon, ShareIcon, TrashIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { shareBackup } from '@/services/data/backup';
import { eraseAllData } from '@/services/data/eraseAllData';
import { resetStores } from '@/stores/resetStores';

import { RestoreBackupFlow } from './RestoreBackupFlow';

export function DataSection(): ReactElement {
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const sharing = useServiceMutation(shareBackup, { isExclusive: true });
  const erasing = useServiceMutation(eraseAllData, {
    onMutate() {
      setIsConfirmingErase(false);
      resetStores();
    },
  });

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon={ShareIcon}
          title="Save a backup"
          caption="One file, without photos or your subscription"
          disabled={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
        <RestoreBackupFlow>
          {(pickFile) => (
            <ListRow
              icon={ArchiveRestoreIcon}
              title="Restore from a backup"
              caption="Replaces what’s on this phone"
              onPress={pickFile}
            />
          )}
        </RestoreBackupFlow>
        <ListRow
          icon={TrashIcon}
          color={colors.danger}
          titleColor={colors.danger}
          title="Erase all data"
          onPress={() => setIsConfirmingErase(true)}
        />
      </ListCard>
      {isConfirmingErase && (
        <ConfirmDialog
          icon={TrashIcon}
          title="Erase everything?"
          message="Your plan, entries, photos and reminders are removed from this phone for good. A store subscription carries on until you cancel it in the store."
          confirmation={{ label: 'Erase everything', onPress: erasing.mutate }}
          cancelLabel="Keep my data"
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </Section>
  );
}
