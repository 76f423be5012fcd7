import type { HeightUnit, WeightUnit } from '@/types/profile';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
const WEIGHT_PLACEHOLDER_PATTERN = /\{weightKg:([\d.]+)\}/g;

export function convertToKg(weight: number, units: WeightUnit): number {
  return units === 'kg' ? weight : weight * KG_PER_POUND;
}

export function convertFromKg(weightKg: number, units: WeightUnit): number {
  return units === 'kg' ? weightKg : weightKg / KG_PER_POUND;
}

export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToCm(feet: number, inches: number): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function formatWeightValue(weightKg: number, units: WeightUnit): string {
  return convertFromKg(weightKg, units).toFixed(1);
}

export function formatWeight(weightKg: number, units: WeightUnit): string {
  return `${formatWeightValue(weightKg, units)} ${units}`;
}

/** Returns true when changeKg is displayed as 0.0 in units. */
export function isNegligibleChange(changeKg: number, units: WeightUnit): boolean {
  return Number(formatWeightValue(changeKg, units)) === 0;
}

export function formatWeightChange(changeKg: number, units: WeightUnit): string {
  const magnitude = formatWeight(Math.abs(changeKg), units);
  if (isNegligibleChange(changeKg, units)) return magnitude;
  return `${changeKg < 0 ? '−' : '+'}${magnitude}`;
}

export function formatHeight(heightCm: number, heightUnit: HeightUnit): string {
  if (heightUnit === 'cm') return `${Math.round(heightCm)} cm`;
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

/** Encodes the magnitude of weightKg for stored text that is displayed later, possibly in other units. */
export function createWeightPlaceholder(weightKg: number): string {
  return `{weightKg:${Math.abs(weightKg).toFixed(3)}}`;
}

export function resolveWeightPlaceholders(text: string, units: WeightUnit): string {
  return text.replace(WEIGHT_PLACEHOLDER_PATTERN, (_, weightKg: string) => formatWeight(Number(weightKg), units));
}
