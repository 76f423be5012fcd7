import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Heads } from '../../src/recognition/classifier.js';

/** An undefined label is unclear or not applicable. */
export type Labels = Partial<Record<keyof Heads, boolean>>;

export interface LabelledPhoto {
  /** Relative to the photo directory. */
  path: string;
  source: string;
  labels: Labels;
}

const labelSchema = z.enum(['0', '1', '']).transform((cell) => (cell === '' ? undefined : cell === '1'));

const rowSchema = z.object({
  path: z.string().min(1),
  source: z.string().min(1),
  is_food: labelSchema,
  is_sweet: labelSchema,
  is_fruit: labelSchema,
  has_vegetables: labelSchema,
  has_protein: labelSchema,
  is_starch_heavy: labelSchema,
});

/** Reads labels.csv. Rows are sorted by the hash of their path, which shuffles them reproducibly. */
export async function readLabelledPhotos(photoDirectory: string): Promise<LabelledPhoto[]> {
  const photos = parseLabelsCsv(await readFile(join(photoDirectory, 'labels.csv'), 'utf8'));
  return photos.toSorted((left, right) => hashPath(left.path) - hashPath(right.path));
}

export function parseLabelsCsv(csv: string): LabelledPhoto[] {
  const rows = z.array(rowSchema).parse(parse(csv, { columns: true, skipEmptyLines: true }));
  return rows.map((row) => ({
    path: row.path,
    source: row.source,
    labels: {
      isFood: row.is_food,
      isSweet: row.is_sweet,
      isFruit: row.is_fruit,
      isSavoury: deriveSavouryLabel(row.is_sweet, row.is_fruit),
      hasVegetables: row.has_vegetables,
      hasProtein: row.has_protein,
      isStarchHeavy: row.is_starch_heavy,
    },
  }));
}

function deriveSavouryLabel(isSweet: boolean | undefined, isFruit: boolean | undefined): boolean | undefined {
  if (isSweet || isFruit) {
    return false;
  }
  return isSweet === false && isFruit === false ? true : undefined;
}

function hashPath(path: string): number {
  return createHash('sha256').update(path).digest().readUInt32BE();
}
