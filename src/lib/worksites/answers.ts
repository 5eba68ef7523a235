import { isNumber, isPosition } from '@/lib/forms/answer-checks';

import type { AnswerSource, TriageCategory, WorksiteForm, WorksitePosition } from './types';

type Values = WorksiteForm['values'];

const triageCategories: readonly TriageCategory[] = ['A', 'B', 'C', 'D', 'none'];

// Each reader returns null for a blank answer and for one of the wrong type.

export function readText(values: Values, key: string): string | null {
  const value = values[key];
  return typeof value === 'string' ? value.trim() || null : null;
}

export function readCount(values: Values, key: string): number | null {
  const value = values[key];
  return isNumber(value) && value >= 0 ? value : null;
}

export function readOptions(values: Values, key: string): string[] {
  const value = values[key];
  return Array.isArray(value) ? value.filter((option) => typeof option === 'string') : [];
}

export function readPosition({ position }: Values): WorksitePosition | null {
  return isPosition(position) ? { lat: position.lat, lon: position.lon } : null;
}

export function readCategory(values: Values): TriageCategory | null {
  return triageCategories.find((category) => category === values.triageCategory) ?? null;
}

export function readSource({ source }: Values): AnswerSource {
  return source === 'radio' || source === 'paper' ? source : 'observed';
}
