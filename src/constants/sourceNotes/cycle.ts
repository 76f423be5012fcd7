import type { SourceNote } from '@/types/sourceNote';

export const CYCLE_WATER_NOTE: SourceNote = {
  id: 'cycleWater',
  topic: 'Your cycle, water and appetite',
  subject: 'cycle',
  evidenceStrength: 'limited',
  takeaway: 'Around your period, the scale may read about half a kilo higher, mostly from water.',
  summary: `## What was found

In a study of 42 women, weight rose by about 0.5 kg during their period. Most of that was retained fluid.

A review covering 330 women found that they ate a little more each day in the second half of their cycle.

## How strong it is

The weight study was small. The studies of eating used inconsistent methods, and the women’s average age was 26, with an average BMI of 22. Your own pattern may differ.

## How Evenday uses it

With cycle context on, Evenday points out that a small rise around your period is likely to be water. In the five days before your period is due, it leans towards snack ideas. The five days are Evenday’s own rule.`,
  citation: `Kanellakis S, Skoufas E, Simitsopoulou E, et al. Changes in body weight and body composition during the menstrual cycle. Am J Hum Biol. 2023;35(11):e23951. doi:10.1002/ajhb.23951

Tucker JAL, McCarthy SF, Bornath DPD, Khoja JS, Hazell TJ. The effect of the menstrual cycle on energy intake: a systematic review and meta-analysis. Nutr Rev. 2025;83(3):e866-e876. doi:10.1093/nutrit/nuae093`,
};

export const CYCLE_EXERCISE_NOTE: SourceNote = {
  id: 'cycleExercise',
  topic: 'Exercise during your period',
  subject: 'cycle',
  evidenceStrength: 'moderate',
  takeaway: 'On average, your period makes very little difference to what you can do.',
  summary: `## What was found

A review looked at 78 studies and combined the results of 51. Strength and endurance dipped in the first days of the cycle, but only by a trivial amount.

## How strong it is

The result is an average over many studies. It describes performance, so it can’t tell you how exercise will feel on a particular day.

## How Evenday uses it

With cycle context on, a period day brings one set fewer, longer rests or a shorter walk. These changes are Evenday’s own, and are there for comfort. Your usual session is still available whenever you feel like it.`,
  citation: `McNulty KL, Elliott-Sale KJ, Dolan E, et al. The effects of menstrual cycle phase on exercise performance in eumenorrheic women: a systematic review and meta-analysis. Sports Med. 2020;50(10):1813-1827. doi:10.1007/s40279-020-01319-3`,
};

export const PERIMENOPAUSE_NOTE: SourceNote = {
  id: 'perimenopause',
  topic: 'Body changes in perimenopause',
  subject: 'cycle',
  evidenceStrength: 'limited',
  takeaway: 'Around menopause, the balance of fat and muscle can shift more than the scale shows.',
  summary: `## What was found

A study tracked women through the menopause transition. As it began, they gained fat twice as fast as before and started to lose lean mass, which includes muscle. This went on until about two years after their last period. Their weight rose no faster than it had before.

## How strong it is

This is one study that describes what happened on average. It didn’t test any way of eating or exercising.

## How Evenday uses it

If you mention perimenopause, Evenday suggests protein across your meals. That choice draws on the general research in the note on protein. Ideas for keeping cool are Evenday’s own, and are offered for comfort.`,
  citation: `Greendale GA, Sternfeld B, Huang M, et al. Changes in body composition and weight during the menopause transition. JCI Insight. 2019;4(5):e124865. doi:10.1172/jci.insight.124865`,
};
