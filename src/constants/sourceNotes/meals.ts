import type { SourceNote } from '@/types/sourceNote';

export const PROTEIN_NOTE: SourceNote = {
  id: 'protein',
  topic: 'Protein and fullness',
  subject: 'meals',
  evidenceStrength: 'moderate',
  takeaway: 'Protein can make a meal a little more filling, and may help you keep muscle.',
  summary: `## What was found

In short controlled studies, people who ate more protein lost more fat and kept more lean mass, which includes muscle. They felt somewhat fuller after protein-rich meals, though they ate no less at the next one.

## How strong it is

The encouraging results come from short studies. Over longer periods, the findings were mixed.

## How Evenday uses it

When you rate your hunger at 4 or 5, your plan includes a meal or snack with protein and fibre. That threshold is Evenday’s own rule. Protein is also one of the weekly themes.

The examples always include a plant option, and there are no grams to count.`,
  citation: `Leidy HJ, Clifton PM, Astrup A, et al. The role of protein in weight loss and maintenance. Am J Clin Nutr. 2015;101(6):1320S-1329S. doi:10.3945/ajcn.114.084038`,
};

export const FIBRE_NOTE: SourceNote = {
  id: 'fibre',
  topic: 'Fibre and health',
  subject: 'meals',
  evidenceStrength: 'moderate',
  takeaway: 'Eating more fibre goes with better long-term health.',
  summary: `## What was found

In a large review, rates of death and of several long-term diseases were 15 to 30% lower among the people who ate the most fibre. In trials, eating more fibre led to a lower body weight.

## How strong it is

The health figures come from observing people, so they show a link and can’t prove a cause. The review left out weight-loss trials, and its abstract doesn’t cover feeling full.

## How Evenday uses it

Evenday suggests everyday sources such as oats, beans, fruit and wholemeal bread. They have a week of their own, and appear beside protein on hungrier days. That pairing is Evenday’s own choice.`,
  citation: `Reynolds A, Mann J, Cummings J, Winter N, Mete E, Te Morenga L. Carbohydrate quality and human health: a series of systematic reviews and meta-analyses. Lancet. 2019;393(10170):434-445. doi:10.1016/S0140-6736(18)31809-9`,
};

export const VEGETABLES_NOTE: SourceNote = {
  id: 'vegetables',
  topic: 'Adding fruit and vegetables',
  subject: 'meals',
  evidenceStrength: 'limited',
  takeaway: 'In one trial, women who added fruit and vegetables lost a little more and felt less hungry.',
  summary: `## What was found

A year-long trial advised 97 women with obesity to eat less fat. Some were also advised to eat more fruit and vegetables. That group lost 7.9 kg, compared with 6.4 kg for the others, and reported less hunger. Nobody had a calorie goal.

## How strong it is

This is one small trial, and 71 of the 97 women finished it. Both groups cut down on fat, so it doesn’t show what vegetables do by themselves.

## How Evenday uses it

Many meal ideas add something to your plate, such as a handful of peas or a side salad. A few suggest a little less oil or sauce. The particular ideas are Evenday’s own, and none involves counting calories.`,
  citation: `Ello-Martin JA, Roe LS, Ledikwe JH, Beach AM, Rolls BJ. Dietary energy density in the treatment of obesity: a year-long trial comparing 2 weight-loss diets. Am J Clin Nutr. 2007;85(6):1465-1477. doi:10.1093/ajcn/85.6.1465`,
};
