import type { Page } from '@playwright/test';

import {
  chooseFromSheet,
  chooseOption,
  getField,
  openSection,
  takePosition,
  type TemplateName,
  typeAnswers,
} from './form-steps';
import { pressButton } from './phone-steps';

type ControlKind = 'text' | 'option' | 'sheet' | 'position' | 'datetime' | 'duration' | 'row';

/** `input` is what the user enters; `expectedText` is what a reader sees, if that differs. */
export type FormEntry = [path: string, kind: ControlKind, input: string, expectedText?: string];

const positionText = '36.20250, 36.16060 ±4 m';

const worksiteEntries: FormEntry[] = [
  ['worksiteId', 'text', 'NZL01-0056'],
  ['sector', 'text', 'B'],
  ['position', 'position', '', positionText],
  ['address', 'text', '12 Kurtuluş Caddesi, Antakya'],
];
const boundaryEntry: FormEntry = ['boundaryDescription', 'text', 'Block & yard <north> 倒塌'];
const authorEntries: FormEntry[] = [
  ['authorName', 'text', 'Aroha Ngata'],
  ['authorTitle', 'text', 'Squad leader'],
  ['source', 'option', 'By radio'],
];

/** An answer for every field of each template, by section title. */
export const fullFormEntries: Record<TemplateName, Record<string, FormEntry[]>> = {
  'Structure Triage': {
    Worksite: [...worksiteEntries, boundaryEntry],
    Victims: [
      ['confirmedLiveCount', 'text', '٢', '2'],
      ['isRescueUnder12Hours', 'option', 'No'],
      ['missingCount', 'text', '5'],
      ['deceasedCount', 'text', '0'],
    ],
    Building: [
      ['buildingUse', 'sheet', 'Other'],
      ['buildingUseOther', 'text', 'Bathhouse'],
      ['constructionMaterial', 'sheet', 'Stone or adobe'],
      ['footprintLengthM', 'text', '22,5', '22.5 m'],
      ['footprintWidthM', 'text', '14', '14 m'],
      ['floorCount', 'text', '6'],
      ['basementCount', 'text', '1'],
      ['collapseTypes', 'option', 'Pancake, Overhang'],
      ['collapseNotes', 'text', 'Void under the east stairs'],
    ],
    Operations: [
      ['requiredOperations', 'option', 'Shoring and propping, Medical'],
      ['operationNotes', 'text', 'Two squads, 14 hours'],
      ['hazards', 'option', 'Gas, Falling debris'],
      ['hazardNotes', 'text', 'Gas main not isolated'],
    ],
    Team: [
      ['teamIdLabel', 'text', 'NZL01'],
      ['assessedAt', 'datetime', '2026-04-13 14:32', '13 APR 14:32'],
      ...authorEntries,
    ],
  },
  'Worksite Report': {
    Worksite: [...worksiteEntries, boundaryEntry],
    Period: [
      ['reportNumber', 'text', '3'],
      ['periodStartedAt', 'datetime', '2026-04-13 06:00', '13 APR 06:00'],
      ['periodDurationHours', 'text', '7.5', '7.5 h'],
      ['reportedAt', 'datetime', '2026-04-13 13:30', '13 APR 13:30'],
    ],
    Situation: [
      ['asrLevel', 'option', 'ASR 4: full search and rescue'],
      ['liveContactCount', 'text', '1'],
      ['missingCount', 'text', '0'],
      ['ongoingHazards', 'text', 'Aftershocks'],
      ['otherActivities', 'text', 'Shoring the west wall'],
      ['releasableResources', 'text', 'Dog team'],
      ['worksiteContacts', 'text', 'Caretaker at the gate'],
    ],
    Plan: [
      ['isAssignmentComplete', 'option', 'No'],
      ['estimatedCompletionAt', 'datetime', '2026-04-14 02:00', '14 APR 02:00'],
      ['extricationFormsSubmitted', 'option', 'Not applicable'],
      ['nextPeriodPlan', 'text', 'Breach the third slab'],
      ['logisticalNeeds', 'text', 'Fuel, 40 litres'],
    ],
    Team: [
      ['teamIdLabel', 'text', 'NZL01'],
      ['secondTeamIdLabel', 'text', 'AUS01'],
      ...authorEntries,
    ],
  },
  'Victim Extrication': {
    Worksite: worksiteEntries,
    Victim: [
      ['victimNumber', 'text', '2'],
      ['condition', 'option', 'Live'],
      ['injuries', 'option', 'Critical'],
      ['isIdentityRequested', 'option', 'Yes'],
      ['victimName', 'text', 'Ayşe Demir'],
      ['victimNationality', 'text', 'Turkish'],
      ['victimGender', 'text', 'Female'],
      ['victimAge', 'text', 'About 30'],
    ],
    Extrication: [
      ['extricatedAt', 'datetime', '2026-04-13 14:02', '13 APR 14:02'],
      ['workNeeded', 'option', 'Light debris removal'],
      ['durationMinutes', 'duration', '1:35', '1 h 35 min'],
      ['floorLevel', 'text', 'Second'],
      ['positionInStructure', 'text', 'Kitchen, north side'],
    ],
    Handover: [
      ['handedOverTo', 'sheet', 'Other'],
      ['handedOverToOther', 'text', 'Army medics'],
      ['recipientContact', 'text', 'Dr Kaya, 555 0100'],
      ['otherInformation', 'text', 'Crush injury, left leg'],
    ],
    Team: [['teamIdLabel', 'text', 'NZL01'], ...authorEntries],
  },
  'Sector Assessment': {
    Sector: [
      ['sector', 'text', 'B'],
      ['cityOrRegion', 'text', 'Antakya'],
      ['position', 'position', '', positionText],
      ['oppositeCorner', 'position', '', positionText],
      ['securityLevel', 'sheet', '3 Moderate'],
    ],
    Buildings: [
      ['affectedBuildingCount', 'text', '120'],
      ['partlyCollapsedCount', 'text', '31'],
      ['fullyCollapsedCount', 'text', '0'],
    ],
    Worksites: [
      ['worksites.0.worksiteId', 'row', 'B-1'],
      ['worksites.0.address', 'text', 'Old market'],
      ['worksites.0.position', 'position', '', positionText],
      ['worksites.0.description', 'text', 'Four floors, pancaked'],
      ['worksites.0.possibleVictims', 'option', 'Missing'],
      ['worksites.0.voids', 'option', 'Small'],
      ['worksites.0.stability', 'option', 'No go'],
      ['worksites.0.access', 'text', 'On foot only'],
      ['worksites.0.triageCategory', 'option', 'C: possible live victims'],
      ['worksites.1.worksiteId', 'row', 'B-2'],
    ],
    Needs: [
      ['healthNotes', 'text', 'Clinic closed'],
      ['shelterNotes', 'text', '300 people in the park'],
      ['foodNotes', 'text', 'One day of food'],
      ['waterNotes', 'text', 'Mains broken'],
      ['logisticsNotes', 'text', 'Bridge limited to 7 t'],
    ],
    Team: [
      ['teamIdLabel', 'text', 'NZL01'],
      ['reportNumber', 'text', '1'],
      ['assessedAt', 'datetime', '2026-04-13 09:15', '13 APR 09:15'],
      ...authorEntries,
    ],
  },
};

export const templateNames = Object.keys(fullFormEntries) as TemplateName[];

async function pickDateTime(phone: Page, path: string, dateTime: string) {
  const field = getField(phone, path);
  const [date = '', time = ''] = dateTime.split(' ');
  for (const [mode, text] of Object.entries({ date, time })) {
    await field.getByRole('button', { name: new RegExp(`, ${mode}:`) }).click();
    await field.getByLabel(`Simulated ${mode} picker`).fill(text);
  }
  await field.getByRole('button', { name: /, time:/ }).click();
}

async function enterAnswer(phone: Page, [path, kind, input]: FormEntry) {
  switch (kind) {
    case 'row':
      await pressButton(phone, 'Add a row');
      return typeAnswers(phone, { [path]: input });
    case 'text':
      return typeAnswers(phone, { [path]: input });
    case 'option':
      for (const label of input.split(', ')) await chooseOption(phone, path, label);
      return;
    case 'sheet':
      return chooseFromSheet(phone, path, input);
    case 'position':
      return takePosition(phone, path);
    case 'datetime':
      return pickDateTime(phone, path, input);
    case 'duration':
      for (const [index, text] of input.split(':').entries()) {
        await getField(phone, path).getByRole('textbox').nth(index).fill(text);
      }
  }
}

export async function fillSection(phone: Page, title: string, entries: FormEntry[]) {
  await openSection(phone, title);
  for (const entry of entries) await enterAnswer(phone, entry);
}

/** Answers every field of the open form. */
export async function fillFullForm(phone: Page, templateName: TemplateName) {
  for (const [title, entries] of Object.entries(fullFormEntries[templateName])) {
    await fillSection(phone, title, entries);
  }
}
