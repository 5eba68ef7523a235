/** What is painted for each F16 option. A marking keeps these words in every language. */
export const hazardWords = {
  gas: 'GAS',
  electricity: 'ELECTRICITY',
  water: 'WATER',
  fire: 'FIRE',
  chemical: 'CHEMICAL',
  asbestos: 'ASBESTOS',
  sewage: 'SEWAGE',
  radiation: 'RADIATION',
  unstableStructure: 'UNSTABLE STRUCTURE',
  fallingDebris: 'FALLING DEBRIS',
  animals: 'ANIMALS',
} as const;

const SEPARATOR = ', ';
const wordsByHazardType = new Map<string, string>(Object.entries(hazardWords));

function splitHazards(hazards: string): string[] {
  return hazards
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

export function formatHazardWords(hazardTypes: readonly string[]): string {
  return hazardTypes
    .map((type) => wordsByHazardType.get(type) ?? type.toUpperCase())
    .join(SEPARATOR);
}

export function hasHazardWord(hazards: string, word: string): boolean {
  return splitHazards(hazards).some((part) => part.toUpperCase() === word);
}

/** Adds `word` to the comma-separated `hazards`, or removes it, and keeps what the user typed. */
export function toggleHazardWord(hazards: string, word: string): string {
  const otherParts = splitHazards(hazards).filter((part) => part.toUpperCase() !== word);
  return (hasHazardWord(hazards, word) ? otherParts : [...otherParts, word]).join(SEPARATOR);
}
