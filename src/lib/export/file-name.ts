/** At 4 UTF-8 bytes each, this stays under the 255-byte limit of common file systems. */
const MAX_STEM_CHARACTER_COUNT = 60;
const fallbackStem = 'sectormark';
const unsafeCharacterRuns = /[^\p{L}\p{M}\p{N}_]+/gu;
const windowsDeviceName = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Derives a file name that every file system accepts from a user's `title`, in any script. */
export function createSafeFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(unsafeCharacterRuns, '-'));
  const stem = characters.slice(0, MAX_STEM_CHARACTER_COUNT).join('').replace(/^-|-$/g, '');
  if (stem === '') return `${fallbackStem}.${extension}`;
  return `${windowsDeviceName.test(stem) ? `${fallbackStem}-${stem}` : stem}.${extension}`;
}
