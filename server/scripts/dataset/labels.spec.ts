import { describe, expect, it } from 'vitest';
import { parseLabelsCsv } from './labels.js';

const HEADER = 'path,source,is_food,is_sweet,is_fruit,has_vegetables,has_protein,is_starch_heavy';

describe('parseLabelsCsv', () => {
  it('reads 1, 0 and an empty cell as true, false and undefined', () => {
    const [photo] = parseLabelsCsv(`${HEADER}\na.jpg,blog,1,0,0,1,0,`);

    expect(photo.labels).toMatchObject({ hasVegetables: true, hasProtein: false, isStarchHeavy: undefined });
  });

  it.each([
    ['0', '0', true],
    ['1', '', false],
    ['0', '1', false],
    ['', '0', undefined],
  ])('maps is_sweet "%s" and is_fruit "%s" to isSavoury %s', (isSweet, isFruit, expectedLabel) => {
    const [photo] = parseLabelsCsv(`${HEADER}\na.jpg,blog,1,${isSweet},${isFruit},,,`);

    expect(photo.labels.isSavoury).toBe(expectedLabel);
  });

  it('names the column of an invalid cell', () => {
    expect(() => parseLabelsCsv(`${HEADER}\na.jpg,blog,yes,,,,,`)).toThrow('is_food');
  });
});
