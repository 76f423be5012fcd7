import { describe, expect, it } from 'vitest';
import { verifyPremise } from './verdict.js';

describe('verifyPremise for addVegetables', () => {
  it('is correct for a savoury meal without vegetables', () => {
    expect(verifyPremise('addVegetables', { isSavoury: true, hasVegetables: false })).toBe('correct');
  });

  it('is incorrect for a dessert or fruit', () => {
    expect(verifyPremise('addVegetables', { isSavoury: false, hasVegetables: false })).toBe('incorrect');
  });

  it('is incorrect when one label contradicts it and another is missing', () => {
    expect(verifyPremise('addVegetables', { hasVegetables: true })).toBe('incorrect');
  });

  it('is unverifiable when a label is missing and none contradicts it', () => {
    expect(verifyPremise('addVegetables', { isSavoury: true })).toBe('unverifiable');
  });
});
