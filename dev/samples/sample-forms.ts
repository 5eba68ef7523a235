import type { FormPayload, FormUpsert } from '@/api/generated/schema';
import type { FormValues } from '@/lib/forms/template';
import { getLatestTemplate, templateIds } from '@/lib/forms/template-registry';
import { assessTriage } from '@/lib/forms/triage-category';
import { getFormLocation, prepareUploadValues } from '@/lib/forms/upload-values';

import { createEnvelope, getStreetPosition, type SampleSource } from './sample-source';
import { formatSampleWorksiteId, type SampleWorksite } from './sample-worksites';

const streetNames = [
  'Kurtuluş Caddesi',
  'Atatürk Caddesi',
  'Cumhuriyet Caddesi',
  'İstiklal Sokak',
  'Şükrü Balcı Caddesi',
  'Gündüz Caddesi',
  'Fatih Sokak',
];
const authorValues = { authorTitle: 'Squad leader', source: 'observed' };

interface FormOptions {
  templateId: string;
  ageMinutes: number;
  photoCount: number;
  values: FormValues;
}

function createForm(source: SampleSource, options: FormOptions): FormUpsert {
  const { templateId, ageMinutes, photoCount } = options;
  const template = getLatestTemplate(templateId);
  if (!template) throw new Error(`No template has templateId ${templateId}`);
  const values = prepareUploadValues(template, { ...authorValues, ...options.values });
  return {
    ...createEnvelope(source),
    recordType: 'form',
    payload: {
      templateId,
      templateVersion: template.version,
      values: values as FormPayload['values'],
      ...getFormLocation(values),
      photos: source.createPhotos(photoCount, ageMinutes),
      createdAt: source.getInstant(ageMinutes + 5),
      updatedAt: source.getInstant(ageMinutes),
    },
  };
}

function getLocationValues(worksite: SampleWorksite): FormValues {
  return {
    worksiteId: formatSampleWorksiteId(worksite),
    sector: worksite.eastM < 0 ? 'A' : 'B',
    position: { ...getStreetPosition(worksite.eastM, worksite.northM), accuracyM: 4 },
    address: `${streetNames[worksite.number % streetNames.length]} ${(worksite.number % 97) + 1}`,
  };
}

function createTriage(source: SampleSource, worksite: SampleWorksite, hasPhotos: boolean) {
  const victimValues = {
    confirmedLiveCount: worksite.liveCount,
    isRescueUnder12Hours: worksite.isRescueUnder12Hours,
    missingCount: worksite.missingCount,
    deceasedCount: worksite.deceasedCount,
  };
  return createForm(source, {
    templateId: templateIds.triage,
    ageMinutes: worksite.triageAgeMinutes,
    photoCount: hasPhotos ? 2 : 0,
    values: {
      ...getLocationValues(worksite),
      ...victimValues,
      triageCategory: assessTriage(victimValues).suggested,
      boundaryDescription: 'The building and its courtyard, up to the rear lane.',
      buildingUse: source.pickItem(['apartments', 'apartments', 'dwelling', 'shop', 'school']),
      constructionMaterial: source.pickItem(['reinforcedConcreteFrame', 'brickConcreteFloors']),
      footprintLengthM: source.pickInteger(14, 40),
      footprintWidthM: source.pickInteger(9, 18),
      floorCount: source.pickInteger(2, 9),
      basementCount: source.pickInteger(0, 1),
      collapseTypes: [source.pickItem(['pancake', 'inclined', 'debrisHeap'])],
      collapseNotes: source.pickItem([
        'Lower three floors pancaked. Voids beside the stairwell.',
        'Ground floor crushed; upper floors lean towards the street.',
      ]),
      requiredOperations: worksite.liveCount > 0 ? ['shoring', 'breaking', 'medical'] : ['search'],
      operationNotes: 'One squad, breaching tools and timber shoring.',
      hazards: worksite.hazards,
      teamIdLabel: 'NZL01',
      assessedAt: source.getSiteInstant(worksite.triageAgeMinutes),
    },
  });
}

/** Returns the triage of `worksite`, then its extrications and its report if it has them. */
export function createWorksiteForms(
  source: SampleSource,
  worksite: SampleWorksite,
  hasPhotos: boolean,
): [FormUpsert, ...FormUpsert[]] {
  const triage = createTriage(source, worksite, hasPhotos);
  const { report, extrications = [] } = worksite;
  if (!report) return [triage];

  const sharedValues = { ...getLocationValues(worksite), teamIdLabel: report.teamIdLabel };
  const extricationForms = extrications.map((condition, victimIndex) => {
    const ageMinutes = report.ageMinutes + 5 * (extrications.length - victimIndex);
    return createForm(source, {
      templateId: templateIds.extrication,
      ageMinutes,
      photoCount: 0,
      values: {
        ...sharedValues,
        victimNumber: victimIndex + 1,
        condition,
        injuries: source.pickItem(['stable', 'stable', 'critical', 'none']),
        isIdentityRequested: victimIndex === 0,
        victimName: source.pickItem(['Elif Yılmaz', 'Mehmet Demir', 'Zeynep Kaya']),
        victimAge: String(source.pickInteger(6, 78)),
        extricatedAt: source.getSiteInstant(ageMinutes),
        workNeeded: source.pickItem(['asr3', 'asr4', 'lightDebrisRemoval']),
        durationMinutes: source.pickInteger(3, 30) * 5,
        floorLevel: source.pickItem(['Ground floor', 'Second floor', 'Basement']),
        handedOverTo: condition === 'live' ? 'ambulance' : 'mortuary',
      },
    });
  });
  const reportForm = createForm(source, {
    templateId: templateIds.report,
    ageMinutes: report.ageMinutes,
    photoCount: hasPhotos ? 1 : 0,
    values: {
      ...sharedValues,
      reportNumber: 1,
      periodStartedAt: source.getSiteInstant(worksite.triageAgeMinutes - 10),
      reportedAt: source.getSiteInstant(report.ageMinutes),
      asrLevel: source.pickItem(['asr3', 'asr4']),
      liveContactCount: report.liveCount,
      missingCount: report.missingCount,
      isAssignmentComplete: report.isFurtherWorkRequired !== undefined,
      isFurtherWorkRequired: report.isFurtherWorkRequired,
      extricationFormsSubmitted: extrications.length > 0 ? 'yes' : 'notApplicable',
      nextPeriodPlan: report.liveCount > 0 ? 'Tunnel from the stairwell to the voice contact.' : '',
      logisticalNeeds: report.liveCount > 0 ? 'Fuel, 20 shoring timbers, a relief squad.' : '',
    },
  });
  return [triage, ...extricationForms, reportForm];
}

export function createSectorAssessment(
  source: SampleSource,
  worksites: SampleWorksite[],
): FormUpsert {
  const ageMinutes = 240;
  return createForm(source, {
    templateId: templateIds.sectorAssessment,
    ageMinutes,
    photoCount: 0,
    values: {
      sector: 'B',
      cityOrRegion: 'Antakya, Hatay',
      position: getStreetPosition(340, 300),
      oppositeCorner: getStreetPosition(0, -300),
      securityLevel: 'low',
      affectedBuildingCount: 84,
      partlyCollapsedCount: 21,
      fullyCollapsedCount: 9,
      worksites: worksites.map((worksite) => ({
        ...getLocationValues(worksite),
        possibleVictims: worksite.liveCount > 0 ? 'confirmedAlive' : 'unknown',
        voids: source.pickItem(['big', 'small']),
        stability: source.pickItem(['stable', 'unstable']),
      })),
      shelterNotes: 'About 300 people are sleeping in the park. They need tents and blankets.',
      waterNotes: 'The mains are cut. One tanker comes each morning.',
      teamIdLabel: 'NZL01',
      reportNumber: 1,
      assessedAt: source.getSiteInstant(ageMinutes),
    },
  });
}
