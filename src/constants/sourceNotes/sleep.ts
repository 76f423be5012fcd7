import type { SourceNote } from '@/types/sourceNote';

export const SLEEP_NOTE: SourceNote = {
  id: 'sleep',
  topic: 'Sleep and appetite',
  subject: 'sleep',
  evidenceStrength: 'limited',
  takeaway: 'If your nights are short, sleeping longer may help you eat a little less.',
  summary: `## What was found

A trial followed 80 adults with overweight who usually slept under 6.5 hours. Those who had advice on sleeping longer added about 1.2 hours a night. They also ate somewhat less each day than the comparison group.

## How strong it is

This is one trial, lasting two weeks, in people who were short of sleep. It says nothing about the longer term. It was checked only through a secondary report.

## How Evenday uses it

After less than 6 hours of sleep, your priority becomes a walk or a wind-down. A weekly review can suggest a sleep week when you average under 6.5 hours. Both thresholds are Evenday’s own rules.

Ideas such as dimming the lights are practical ways to make room for sleep. The trial isn’t evidence for any one of them.`,
  citation: `Tasali E, Wroblewski K, Kahn E, Kilkus J, Schoeller DA. Effect of sleep extension on objectively assessed energy intake among adults with overweight in real-life settings: a randomized clinical trial. JAMA Intern Med. 2022;182(4):365-374. doi:10.1001/jamainternmed.2021.8098`,
};

export const RELAXATION_NOTE: SourceNote = {
  id: 'relaxation',
  topic: 'Breathing and relaxation',
  subject: 'sleep',
  evidenceStrength: 'moderate',
  takeaway: 'Breathing exercises can ease stress a little, and relaxing your muscles can help you unwind.',
  summary: `## What was found

In 12 trials with 785 adults, people who did breathing exercises reported less stress. The effect was small to medium.

Another study gave 60 students a single 20-minute session. Those who tried muscle relaxation, deep breathing or guided imagery ended up more relaxed than the comparison group.

## How strong it is

Most of the breathing trials had a moderate risk of bias, and the student study was small. Both sources measured stress or relaxation. Neither shows an effect on sleep.

## How Evenday uses it

The guided wind-downs draw on these methods, as a way to feel calmer. They last 3 to 8 minutes, which is shorter than the students’ session. The wording and lengths are Evenday’s own, and haven’t been tested in a trial.`,
  citation: `Fincham GW, Strauss C, Montero-Marin J, Cavanagh K. Effect of breathwork on stress and mental health: a meta-analysis of randomised-controlled trials. Sci Rep. 2023;13:432. doi:10.1038/s41598-022-27247-y

Toussaint L, Nguyen QA, Roettger C, et al. Effectiveness of progressive muscle relaxation, deep breathing, and guided imagery in promoting psychological and physiological states of relaxation. Evid Based Complement Alternat Med. 2021;2021:5924040. doi:10.1155/2021/5924040`,
};

export const NOISE_NOTE: SourceNote = {
  id: 'noise',
  topic: 'Background noise for sleep',
  subject: 'sleep',
  evidenceStrength: 'weak',
  takeaway: 'You may enjoy steady noise, but there is little evidence that it improves sleep.',
  summary: `## What was found

A review of 38 studies found no dependable evidence that continuous noise improves sleep. It also raised the possibility that noise disturbs sleep or affects hearing.

## How strong it is

The review rated the evidence as very low in quality. Whether noise helps is still an open question.

## How Evenday uses it

Rain, fan and brown noise are there in case you find them pleasant. A timer is on by default, so the sound stops by itself. Keep the volume low, and leave it off if you rest better in quiet.`,
  citation: `Riedy SM, Smith MG, Rocha S, Basner M. Noise as a sleep aid: a systematic review. Sleep Med Rev. 2021;55:101385. doi:10.1016/j.smrv.2020.101385`,
};
