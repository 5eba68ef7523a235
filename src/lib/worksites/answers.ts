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
  return typeof value === 'number' && Number.isFinite(value) && value >= 0 ? value : null;
}

export function readOptions(values: Values, key: string): string[] {
  const value = values[key];
  return Array.isArray(value) ? value.filter((option) => typeof option === 'string') : [];
}

export function readPosition(values: Values): WorksitePosition | null {
  const { position } = values;
  if (typeof position !== 'object' || position === null) return null;
  const { lat, lon } = position as Record<string, unknown>;
  if (typeof lat !== 'number' || typeof lon !== 'number') return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function readCategory(values: Values): TriageCategory | null {
  return triageCategories.find((category) => category === values.triageCategory) ?? null;
}

export function readSource({ source }: Values): AnswerSource {
  return source === 'radio' || source === 'paper' ? source : 'observed';
}
