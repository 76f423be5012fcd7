import type { ReactElement, ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ArchiveRestoreIcon, CircleAlertIcon } from '@/components/ui/icons';
import { useServices } from '@/contexts/ServicesContext';
import type { Backup } from '@/domain/backup/backupFile';
import { useProfile } from '@/hooks/useProfile';
import { describeError, useServiceMutation } from '@/hooks/useServiceMutation';
import { pickBackup, restoreBackup, type RestoreOutcome } from '@/services/data/backup';
import { showToast } from '@/stores/toastStore';
import type { LocaleSettings } from '@/types/preferences';
import { formatDate } from '@/utils/dateFormat';
import { toLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

const OUTCOME_MESSAGES: Record<RestoreOutcome, string> = {
  complete: 'Your backup is restored',
  dataOnly: 'Your backup is restored, but your phone didn’t update every reminder or photo',
};

interface RestoreBackupFlowProps {
  /** Renders the control that starts the flow. */
  children: (pickFile: () => void) => ReactNode;
}

function describeBackup({ savedAt, data }: Backup, locale: LocaleSettings): string {
  const contents = `${formatCount(data.weightEntries.length, 'weigh-in')} and ${formatCount(data.checkIns.length, 'check-in')}`;
  return `It was saved on ${formatDate(toLocalDate(new Date(savedAt)), 'dayMonthYear', locale)}, with ${contents}.`;
}

export function RestoreBackupFlow({ children }: RestoreBackupFlowProps): ReactElement {
  const { locale } = useServices();
  const hasData = useProfile() !== undefined;
  const picking = useServiceMutation(pickBackup, { isErrorInline: true, isExclusive: true });
  const restoring = useServiceMutation(restoreBackup, {
    isExclusive: true,
    onSuccess: (outcome) => showToast({ message: OUTCOME_MESSAGES[outcome] }),
  });
  const backup = picking.data;

  return (
    <>
      {children(() => picking.mutate())}
      {picking.error && (
        <ConfirmDialog
          icon={CircleAlertIcon}
          title="Nothing was restored"
          message={describeError(picking.error)}
          cancelLabel="OK"
          onCancel={picking.reset}
        />
      )}
      {backup && (
        <ConfirmDialog
          icon={ArchiveRestoreIcon}
          title="Restore this backup?"
          message={describeBackup(backup, locale) + (hasData ? ' It replaces everything now in Evenday.' : '')}
          isDestructive={hasData}
          confirmation={{
            label: 'Restore',
            isBusy: restoring.isPending,
            onPress: () => restoring.mutate(backup, { onSettled: picking.reset }),
          }}
          cancelLabel="Cancel"
          onCancel={picking.reset}
        />
      )}
    </>
  );
}
