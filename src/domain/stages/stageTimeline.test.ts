import { buildPlan, getDate, MONDAY } from '@test/builders';

import { buildStageTimeline, getStageWeekNumber, isAnnouncementDue } from './stageTimeline';

const STAGE_CHANGE = { fromStage: 'adaptation', toStage: 'activeLoss', dueDate: getDate(14), isAcknowledged: false };

it('gives a finished stage the dates up to the day before its end', () => {
  const [adaptation] = buildStageTimeline(buildPlan({ stage: 'activeLoss' }), [STAGE_CHANGE]);

  expect(adaptation.completedRange).toEqual({ startDate: MONDAY, endDate: getDate(13) });
});

it('dates active loss from its start before a plateau review', () => {
  const transitions = [
    STAGE_CHANGE,
    { fromStage: 'activeLoss', toStage: 'plateauReview', cause: 'plateauDetected', dueDate: getDate(35) },
    { fromStage: 'plateauReview', toStage: 'activeLoss', cause: 'plateauReviewCompleted', dueDate: getDate(42) },
    { fromStage: 'activeLoss', toStage: 'maintenance', cause: 'goalReached', dueDate: getDate(90) },
  ];

  const [, activeLoss] = buildStageTimeline(buildPlan({ stage: 'maintenance' }), transitions);

  expect(activeLoss.completedRange).toEqual({ startDate: getDate(14), endDate: getDate(89) });
});

it('continues the week number of active loss after a plateau review', () => {
  const transitions = [
    STAGE_CHANGE,
    { fromStage: 'activeLoss', toStage: 'plateauReview', cause: 'plateauDetected', dueDate: getDate(35) },
    { fromStage: 'plateauReview', toStage: 'activeLoss', cause: 'plateauReviewCompleted', dueDate: getDate(42) },
  ];
  const plan = buildPlan({ stage: 'activeLoss', stageStartedAt: getDate(42), currentDate: getDate(42) });

  expect(getStageWeekNumber(plan, transitions)).toBe(5);
});

it('announces a change that came due during an absence', () => {
  expect(isAnnouncementDue(STAGE_CHANGE, getDate(3))).toBe(true);
});

it('stops announcing a change that earlier opens have shown', () => {
  expect(isAnnouncementDue(STAGE_CHANGE, getDate(16))).toBe(false);
});
