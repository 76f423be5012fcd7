import { z } from 'zod/v3';

import type { Timestamp } from '@/types/calendar';
import { timestampSchema } from '@/types/schemas';
import type { UserData } from '@/types/userData';

import { ValidationError } from '../validation';

import { userDataSchema } from './userDataSchema';

const BACKUP_FORMAT = 'evenday-backup';
const BACKUP_FORMAT_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 50;
const WRONG_FILE_MESSAGE = 'That file isn’t an Evenday backup. Look for one whose name starts with “evenday-backup”.';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.number().int().min(1) });
const contentSchema = z.object({ savedAt: timestampSchema, data: userDataSchema });

export interface Backup {
  savedAt: Timestamp;
  data: UserData;
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, ...backup });
}

export function getBackupSizeError(sizeBytes: number): string | undefined {
  if (sizeBytes <= MAX_BACKUP_MEGABYTES * 1_000_000) return undefined;
  return `That file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for an Evenday backup.`;
}

function parseJson(text: string): unknown {
  if (text === '') throw new ValidationError('That file is empty. It may not have finished downloading.');
  try {
    return JSON.parse(text);
  } catch {
    const hasBackupHeader = text.includes(`"${BACKUP_FORMAT}"`);
    throw new ValidationError(
      hasBackupHeader ? 'That backup is cut short or damaged. Try another copy of it.' : WRONG_FILE_MESSAGE,
    );
  }
}

/** Validates the whole file. Throws a ValidationError that names the cause. */
export function parseBackup(text: string): Backup {
  const document = parseJson(text.trim());
  const header = headerSchema.safeParse(document);
  if (!header.success) throw new ValidationError(WRONG_FILE_MESSAGE);
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ValidationError('That backup is from a newer version of Evenday. Update the app, then try again.');
  }

  const content = contentSchema.safeParse(document);
  if (!content.success) {
    throw new ValidationError(
      `That backup is damaged at “${content.error.issues[0]?.path.join('.')}”. Try another copy of it.`,
    );
  }
  return content.data;
}
