import { DataSource } from 'typeorm';
import { beforeAll, describe, expect, it } from 'vitest';
import { parseEnvironment } from '../src/config/environment.js';
import { createDataSourceOptions } from '../src/database/data-source-options.js';
import { SUGGESTION_CATEGORIES } from '../src/suggestions/suggestion-category.js';
import { Suggestion } from '../src/suggestions/suggestion.entity.js';

const SINGLE_SENTENCE_PATTERN = /^[A-Z][^.!?]+\.$/;
const JUDGEMENT_PATTERN = /\b(should|must|good|bad|healthy|unhealthy|guilt|cheat|avoid|missed|failed|burn off)\b/i;
const ANIMAL_PROTEIN_PATTERN = /\b(chicken|fish|tuna|prawns|egg|cheese|yoghurt|milk)\b/i;
const PLANT_PROTEIN_PATTERN = /\b(tofu|tempeh|beans|lentils|chickpeas|soya)\b/i;

describe('suggestion catalogue', () => {
  let suggestions: Suggestion[];

  beforeAll(async () => {
    const { DATABASE_URL } = parseEnvironment(process.env);
    const dataSource = await new DataSource(createDataSourceOptions(DATABASE_URL)).initialize();
    suggestions = await dataSource.getRepository(Suggestion).find();
    await dataSource.destroy();
  });

  function findMatches(pattern: RegExp): Suggestion[] {
    return suggestions.filter(({ text, reason }) => pattern.test(text) || pattern.test(reason));
  }

  it('has at least 40 suggestions', () => {
    expect(suggestions.length).toBeGreaterThanOrEqual(40);
  });

  it.each(SUGGESTION_CATEGORIES)('has at least five suggestions in category %s', (category) => {
    expect(suggestions.filter((suggestion) => suggestion.category === category).length).toBeGreaterThanOrEqual(5);
  });

  it('has no suggestion over 70 characters', () => {
    expect(suggestions.filter(({ text }) => text.length > 70)).toEqual([]);
  });

  it('has one sentence in each suggestion and each reason', () => {
    const sentences = suggestions.flatMap(({ text, reason }) => [text, reason]);

    expect(sentences.filter((sentence) => !SINGLE_SENTENCE_PATTERN.test(sentence))).toEqual([]);
  });

  it('contains no nutrition figures', () => {
    expect(findMatches(/\d|calorie|\bgrams?\b/i)).toEqual([]);
  });

  it('contains no judgemental words', () => {
    expect(findMatches(JUDGEMENT_PATTERN)).toEqual([]);
  });

  it('names a plant option with every animal protein', () => {
    expect(findMatches(ANIMAL_PROTEIN_PATTERN).filter(({ text }) => !PLANT_PROTEIN_PATTERN.test(text))).toEqual([]);
  });

  it.each(['sweet', 'fruit'])('mentions no vegetables in category %s', (category) => {
    expect(findMatches(/vegetable|salad/i).map((suggestion) => suggestion.category)).not.toContain(category);
  });

  it('mentions no food group in category general', () => {
    const matches = findMatches(/vegetable|salad|protein|fruit|sweet|starch/i);

    expect(matches.map((suggestion) => suggestion.category)).not.toContain('general');
  });
});
