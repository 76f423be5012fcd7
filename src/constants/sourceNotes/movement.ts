import type { SourceNote } from '@/types/sourceNote';

export const STRENGTH_NOTE: SourceNote = {
  id: 'strength',
  topic: 'Strength training and muscle',
  subject: 'movement',
  evidenceStrength: 'good',
  takeaway: 'Strength training helps you keep muscle while you lose fat.',
  summary: `## What was found

A review brought together 114 trials. Fat loss was greatest when people combined strength training with eating less: about 5.3 kg more than with no programme. They also kept their lean mass, which includes muscle.

## How strong it is

This is a large body of trials in people with overweight or obesity. The figure is an average across different programmes, so it isn’t a forecast for you. Evenday’s own sessions haven’t been tested in a trial.

## How Evenday uses it

Sessions are planned on your training days, with the equipment you have. After less than 6 hours of sleep, or when you rate your energy at 1 or 2, a walk or wind-down takes their place. Those thresholds are Evenday’s own rules.`,
  citation: `Lopez P, Taaffe DR, Galvão DA, et al. Resistance training effectiveness on body composition and body weight outcomes in individuals with overweight and obesity across the lifespan: a systematic review and meta-analysis. Obes Rev. 2022;23(5):e13428. doi:10.1111/obr.13428`,
};

export const WALKING_NOTE: SourceNote = {
  id: 'walking',
  topic: 'Walking and everyday movement',
  subject: 'movement',
  evidenceStrength: 'good',
  takeaway: 'Any movement is better than none, though walking alone changes weight only a little.',
  summary: `## What was found

The World Health Organization recommends 150 to 300 minutes of moderate activity a week, or 75 to 150 if it is vigorous, along with regular strength work. It adds that doing some is better than doing none.

In nine studies, people who walked more without changing their food lost about 1.3 kg in total. That is roughly 0.05 kg a week.

## How strong it is

The advice on activity is an international guideline. The weight figure rests on less evidence: 307 people, of whom 73% were women.

## How Evenday uses it

Evenday offers short walks and light movement that fit an ordinary day. Each has a smaller version of five minutes or less. The lengths are Evenday’s own choices, and a walk is never a way to pay for food.`,
  citation: `Bull FC, Al-Ansari SS, Biddle S, et al. World Health Organization 2020 guidelines on physical activity and sedentary behaviour. Br J Sports Med. 2020;54:1451-1462. doi:10.1136/bjsports-2020-102955

Richardson CR, Newton TL, Abraham JJ, Sen A, Jimbo M, Swartz AM. A meta-analysis of pedometer-based walking interventions and weight loss. Ann Fam Med. 2008;6(1):69-77. doi:10.1370/afm.761`,
};
