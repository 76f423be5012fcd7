import type { SourceNote } from '@/types/sourceNote';

export const RATE_OF_LOSS_NOTE: SourceNote = {
  id: 'rateOfLoss',
  topic: 'How fast to lose weight',
  subject: 'weight',
  evidenceStrength: 'moderate',
  takeaway: 'Losing even a modest amount is likely to benefit your health.',
  summary: `## What was found

The US public health agency, the CDC, suggests a pace of about 0.5 to 1 kg (1 to 2 lb) a week. It says that blood pressure, cholesterol and blood sugar are likely to improve with a loss of 5 to 10% of body weight.

One trial compared faster and slower loss in 200 adults with obesity. After 144 weeks, the share of weight regained did not depend on the pace.

## How strong it is

The CDC says that gradual loss lasts better, and the trial found otherwise. So Evenday can’t promise that going slowly keeps weight off. The trial was checked only through a secondary report.

## How Evenday uses it

Your weekly target is a small share of your trend weight, and never more than 1 kg (2.2 lb). It is 0.25% for the first 14 days, then usually 0.5%. The range of 0.25 to 0.75% and the 14 days are Evenday’s own rules.

So is the point at which it suggests eating more: a loss of over 1% a week. The portion ideas are practical suggestions that these sources didn’t test.`,
  citation: `Centers for Disease Control and Prevention. Losing Weight.

Purcell K, Sumithran P, Prendergast LA, Bouniu CJ, Delbridge E, Proietto J. The effect of rate of weight loss on long-term weight management: a randomised controlled trial. Lancet Diabetes Endocrinol. 2014;2:954-962. doi:10.1016/S2213-8587(14)70200-1`,
};

export const SELF_WEIGHING_NOTE: SourceNote = {
  id: 'selfWeighing',
  topic: 'How often to weigh yourself',
  subject: 'weight',
  evidenceStrength: 'moderate',
  takeaway: 'Weighing can help as part of a plan, and once a week is a sound choice.',
  summary: `## What was found

In four trials, people lost about 1.7 kg more when their programme included weighing themselves and acting on the result. One trial of weighing by itself found no effect. There was no clear difference between daily and weekly weighing.

A review of 20 papers looked at how weighing feels. It sometimes went with worse mood, self-esteem or eating behaviour, particularly for women and younger people. For people with overweight who had sought treatment, it appeared neutral or helpful.

## How strong it is

The weight results rest on a handful of trials. The findings on mood are mixed, and a link doesn’t show that weighing was the cause.

## How Evenday uses it

Evenday shows a smoothed trend, so a single reading counts for less. It works with daily or weekly entries. The smoothing, and offering a weigh-in after three days without one, are Evenday’s own rules.

If the scale isn’t what you need today, tap Another.`,
  citation: `Madigan CD, Daley AJ, Lewis AL, Aveyard P, Jolly K. Is self-weighing an effective tool for weight loss: a systematic literature review and meta-analysis. Int J Behav Nutr Phys Act. 2015;12:104. doi:10.1186/s12966-015-0267-4

Pacanowski CR, Linde JA, Neumark-Sztainer D. Self-weighing: helpful or harmful for psychological well-being? A review of the literature. Curr Obes Rep. 2015;4(1):65-72. doi:10.1007/s13679-015-0142-2`,
};

export const PLATEAUS_NOTE: SourceNote = {
  id: 'plateaus',
  topic: 'Why weight levels off',
  subject: 'weight',
  evidenceStrength: 'moderate',
  takeaway: 'A plateau is a usual part of losing weight, with more than one cause.',
  summary: `## What was found

Weight commonly falls at first, levels off, and then slowly rises again. Biology, behaviour and surroundings all play a part, which is why keeping weight off needs continuing support.

In 27 of 33 studies, the body’s energy use dropped by more than expected after weight loss. The drop appeared to fade once weight was steady.

## How strong it is

The overall pattern is well described. The size of the drop in energy use is less certain: in the better studies, it was small or could have been chance.

## How Evenday uses it

When your trend moves by less than 0.2 kg (0.4 lb) in 21 days, Evenday checks that it isn’t just scale noise, then starts a plateau review. Those figures are Evenday’s own rule.

The review is a chance to take a fresh look at your routine. It never makes your plan stricter.`,
  citation: `Hall KD, Kahan S. Maintenance of lost weight and long-term management of obesity. Med Clin North Am. 2018:183-197.

Nunes CL, Casanova N, Francisco R, et al. Does adaptive thermogenesis occur after weight loss in adults? A systematic review. Br J Nutr. 2022;127(3):451-469. doi:10.1017/S0007114521001094`,
};

export const MAINTENANCE_NOTE: SourceNote = {
  id: 'maintenance',
  topic: 'Keeping your weight steady',
  subject: 'weight',
  evidenceStrength: 'limited',
  takeaway: 'Regular weighing with continuing support may help keep weight off.',
  summary: `## What was found

A trial followed 314 people for 18 months after they had lost weight. Of those who were sent newsletters, 72% regained 2.3 kg or more. With a programme built on daily weighing, that fell to 55% online and 46% in person.

## How strong it is

This is one trial, and support in person did best. Average regain in the online group was 4.7 kg, close to the newsletter group’s 4.9 kg. An app may not match what meeting someone can do.

## How Evenday uses it

Maintenance begins when your trend and your last two weigh-in days are no more than 1 kg (2.2 lb) above your goal. That is Evenday’s own rule. Your daily priority carries on, with no loss target.

If you reach 2.3 kg (5 lb) above your goal, Progress offers a return to active loss. The choice is yours.`,
  citation: `Wing RR, et al. A self-regulation program for maintenance of weight loss. N Engl J Med. 2006;355(15):1563-1571. doi:10.1056/NEJMoa061883`,
};

export const SAFE_GOALS_NOTE: SourceNote = {
  id: 'safeGoals',
  topic: 'Safe goals, pregnancy and breastfeeding',
  subject: 'weight',
  evidenceStrength: 'moderate',
  takeaway: 'Weight loss isn’t right for every body or every time of life.',
  summary: `## What was found

For adults aged 20 and over, the CDC classes a BMI below 18.5 as underweight. The UK’s guideline body, NICE, advises against trying to lose weight in pregnancy, because it could harm the baby.

One trial involved 40 women with a BMI of 25 to 30 who were exclusively breastfeeding. Losing about 0.5 kg a week, from 4 to 14 weeks after the birth, didn’t affect their babies’ growth. Its lead author advises seeing a doctor first, and not dieting if you are only slightly overweight.

## How strong it is

The first two points are official guidance, though BMI is only a screening measure. The NICE advice was checked only through a secondary report. The breastfeeding trial was small and short.

## How Evenday uses it

Evenday doesn’t accept a goal below a BMI of 18.5. It isn’t for anyone who is under 18, pregnant or living with an eating disorder. If you’re breastfeeding or having medical treatment, ask a clinician first.

It also suggests seeing a clinician if your trend falls below that BMI, or by more than 1.5% a week for three weeks. That pace is Evenday’s own threshold.`,
  citation: `Centers for Disease Control and Prevention. Adult BMI Categories.

National Institute for Health and Care Excellence. Guideline NG247. January 2025.

Lovelady CA, et al. The effect of weight loss in overweight, lactating women on the growth of their infants. N Engl J Med. 2000;342(7):449-453. doi:10.1056/NEJM200002173420701`,
};
