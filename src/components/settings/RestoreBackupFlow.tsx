import type { ReactElement, ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ArchiveRestoreIcon, CircleAlertIcon } from '@/components/ui/icons';
import { useServices } from '@/contexts/ServicesContext';
import type { Backup } from '@/domain/backup/backupFile';
import { useProfile } from '@/hooks/useProfile';
import { describeError, useServiceMutation } from '@/hooks/useServiceMutation';
import { pickBackup, restoreBackup } from '@/services/data/backup';
import { showToast } from '@/stores/toastStore';
import type { LocaleSettings } from '@/types/preferences';
import { formatDate } from '@/utils/dateFormat';
import { toLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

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
  const picking = useServiceMutation(pickBackup, { isErrorInline: true });
  const restoring = useServiceMutation(restoreBackup, {
    onSuccess: () => showToast({ message: 'Your backup is restored' }),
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
