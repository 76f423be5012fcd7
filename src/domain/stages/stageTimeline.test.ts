import { buildPlan, getDate, MONDAY } from '@test/builders';

import { buildStageTimeline, isAnnouncementDue } from './stageTimeline';

const STAGE_CHANGE = { fromStage: 'adaptation', toStage: 'activeLoss', dueDate: getDate(14), isAcknowledged: false };

it('gives a finished stage the dates up to the day before its end', () => {
  const [adaptation] = buildStageTimeline(buildPlan({ stage: 'activeLoss' }), [STAGE_CHANGE]);

  expect(adaptation.completedRange).toEqual({ startDate: MONDAY, endDate: getDate(13) });
});

it('announces a change that came due during an absence', () => {
  expect(isAnnouncementDue(STAGE_CHANGE, getDate(3))).toBe(true);
});

it('stops announcing a change that earlier opens have shown', () => {
  expect(isAnnouncementDue(STAGE_CHANGE, getDate(16))).toBe(false);
});
