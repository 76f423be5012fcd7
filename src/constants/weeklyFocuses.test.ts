import { type DailyAction, WEEKLY_FOCUS_IDS, type WeeklyFocusId } from '@/types/action';
import { type Stage, STAGES } from '@/types/plan';

import { DAILY_ACTIONS } from './actions';
import { STAGE_FOCUS_IDS, WEEKLY_FOCUSES } from './weeklyFocuses';

const REVIEW_FOCUS_IDS: WeeklyFocusId[] = ['eatingEnough', 'fillingMeals', 'smallSteps', 'sleep'];

function getAction(actionId: string): DailyAction {
  const action = DAILY_ACTIONS.find((candidate) => candidate.id === actionId);
  if (!action) {
    throw new Error(`Unknown actionId "${actionId}"; expected an id in DAILY_ACTIONS`);
  }
  return action;
}

function getFocusStages(focusId: WeeklyFocusId): Stage[] {
  return STAGES.filter((stage) => REVIEW_FOCUS_IDS.includes(focusId) || STAGE_FOCUS_IDS[stage].includes(focusId));
}

/** Pairs each focus of `stage` with its successor, wrapping from the last to the first. */
function getConsecutivePairs(stage: Stage): [WeeklyFocusId, WeeklyFocusId][] {
  const focusIds = STAGE_FOCUS_IDS[stage];
  return focusIds.map((focusId, index) => [focusId, focusIds[index + 1] ?? focusIds[0]]);
}

describe.each(WEEKLY_FOCUS_IDS)('WEEKLY_FOCUSES.%s', (focusId) => {
  const focus = WEEKLY_FOCUSES[focusId];
  const stages = getFocusStages(focusId);

  it('has an id equal to its key', () => {
    expect(focus.id).toBe(focusId);
  });

  it('occurs in at least one stage', () => {
    expect(stages).not.toHaveLength(0);
  });

  it('has a lower-case subject without "and"', () => {
    expect(focus.subject).not.toMatch(/[A-Z.]|\band\b/);
  });

  it('references only existing actions', () => {
    expect(() => [focus.habitActionId, ...focus.actionIds].map(getAction)).not.toThrow();
  });

  it('has unique actionIds', () => {
    expect(new Set(focus.actionIds).size).toBe(focus.actionIds.length);
  });

  it('has at least 8 non-situational actions that are valid in all its stages', () => {
    const validActions = focus.actionIds
      .map(getAction)
      .filter((action) => !action.isSituational && stages.every((stage) => action.stages.includes(stage)));

    expect(validActions.length).toBeGreaterThanOrEqual(8);
  });

  it('omits habitActionId from actionIds', () => {
    expect(focus.actionIds).not.toContain(focus.habitActionId);
  });

  it('has a non-situational habit action', () => {
    expect(getAction(focus.habitActionId).isSituational).toBeFalsy();
  });

  it('has a habit action that is valid in all its stages', () => {
    expect(getAction(focus.habitActionId).stages).toEqual(expect.arrayContaining(stages));
  });
});

describe('WEEKLY_FOCUSES', () => {
  it('sets excludedBy only on the portions habit action', () => {
    const focusIds = WEEKLY_FOCUS_IDS.filter((focusId) => getAction(WEEKLY_FOCUSES[focusId].habitActionId).excludedBy);

    expect(focusIds).toEqual(['portions']);
  });

  it('limits steadyMeals to actions that open the meal-photo flow', () => {
    const actions = WEEKLY_FOCUSES.steadyMeals.actionIds.map(getAction);

    expect(actions.filter((action) => action.type !== 'meal' || action.occasion === 'anyTime')).toEqual([]);
  });
});

describe('STAGE_FOCUS_IDS', () => {
  it.each<[WeeklyFocusId, WeeklyFocusId]>([
    ...getConsecutivePairs('adaptation'),
    ['easyMovement', 'protein'],
    ...getConsecutivePairs('activeLoss'),
    ...STAGE_FOCUS_IDS.activeLoss.map((focusId): [WeeklyFocusId, WeeklyFocusId] => [focusId, 'freshLook']),
    ...getConsecutivePairs('maintenance'),
  ])('shares at most one action between %s and %s', (focusId, nextFocusId) => {
    const nextActionIds = WEEKLY_FOCUSES[nextFocusId].actionIds;

    const sharedActionIds = WEEKLY_FOCUSES[focusId].actionIds.filter((actionId) => nextActionIds.includes(actionId));

    expect(sharedActionIds.length).toBeLessThanOrEqual(1);
  });
});
