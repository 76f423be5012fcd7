import { WIND_DOWNS } from '@/constants/windDowns';
import { WIND_DOWN_IDS } from '@/types/rest';

describe.each(WIND_DOWN_IDS)('WIND_DOWNS.%s', (windDownId) => {
  const { id, title, occasion, durationMinutes, steps } = WIND_DOWNS[windDownId];
  const displayedText = [title, occasion, ...steps.map((step) => step.text)].join('\n');

  it('has an id equal to its key', () => {
    expect(id).toBe(windDownId);
  });

  it('has a lower-case occasion', () => {
    expect(occasion).toBe(occasion.toLowerCase());
  });

  it('lasts 3 to 8 minutes', () => {
    expect(durationMinutes).toBeGreaterThanOrEqual(3);
    expect(durationMinutes).toBeLessThanOrEqual(8);
  });

  it('has step durations that sum to durationMinutes', () => {
    const totalSeconds = steps.reduce((sum, step) => sum + step.durationSeconds, 0);

    expect(totalSeconds).toBe(durationMinutes * 60);
  });

  it('has steps of 20 to 60 seconds', () => {
    expect(steps.filter((step) => step.durationSeconds < 20 || step.durationSeconds > 60)).toEqual([]);
  });

  it('has step texts of at most 110 characters', () => {
    expect(steps.filter((step) => step.text.length > 110)).toEqual([]);
  });

  it('has an integer number of cycles in each breathing step', () => {
    const invalidSteps = steps.filter(
      ({ breathing, durationSeconds }) =>
        breathing && durationSeconds % (breathing.inhaleSeconds + breathing.exhaleSeconds) !== 0,
    );

    expect(invalidSteps).toEqual([]);
  });

  it('contains no prohibited word', () => {
    expect(displayedText).not.toMatch(/\b(should|must|behind|failed|missed|streak|cheat|catch up|burn off)\b/i);
  });

  it('contains no time-of-day word', () => {
    expect(displayedText).not.toMatch(/night|morning|evening|tomorrow/i);
  });

  it('contains no ASCII apostrophe or quotation mark', () => {
    expect(displayedText).not.toMatch(/['"]/);
  });
});

describe('WIND_DOWNS', () => {
  it('has no duplicate step text', () => {
    const stepTexts = Object.values(WIND_DOWNS).flatMap(({ steps }) => steps.map((step) => step.text));

    expect(new Set(stepTexts).size).toBe(stepTexts.length);
  });
});
