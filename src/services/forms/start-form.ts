import type { WorkingCopy } from '@/db/repositories/forms';
import { deriveDependentAnswers } from '@/lib/forms/dependent-answers';
import { createInitialValues, readWorksiteAnswers } from '@/lib/forms/draft-values';
import { type FormTemplate, type FormValues, listTopLevelFields } from '@/lib/forms/template';
import { readText } from '@/lib/worksites/answers';
import { suggestNextWorksiteId } from '@/lib/worksites/suggestions';
import type { Worksite } from '@/lib/worksites/types';
import type { CoreServices } from '@/services/core-services';

/** Returns the next ID of this phone's number range, or null without a range or past its end. */
export function suggestWorksiteId({ repositories, settings }: CoreServices): string | null {
  const { teamIdLabel, worksiteNumberRange } = settings.store.getState();
  if (!worksiteNumberRange) return null;
  return suggestNextWorksiteId(repositories.forms.list(), teamIdLabel, worksiteNumberRange);
}

/** Returns a new, unsaved form with every answer that the phone already knows. */
export function startForm(
  services: CoreServices,
  template: FormTemplate,
  worksite?: Worksite,
): WorkingCopy {
  const { adapters, repositories, session, settings } = services;
  const { teamIdLabel, title } = settings.store.getState();
  const knownAnswers: FormValues = {
    teamIdLabel,
    authorName: session.store.getState().user?.displayName,
    authorTitle: title,
    ...(worksite && readWorksiteAnswers(worksite)),
  };
  const idField = listTopLevelFields(template).find(
    ({ behavior }) => behavior === 'nextWorksiteId',
  );
  if (idField && !worksite) knownAnswers[idField.key] = suggestWorksiteId(services);

  const values = createInitialValues(template, knownAnswers, new Date());
  const dependentAnswers = deriveDependentAnswers(template, {
    previousValues: {},
    values,
    listOtherForms: () => repositories.forms.listByTemplate(template.id),
  });
  return {
    id: adapters.ids.createId(),
    templateId: template.id,
    templateVersion: template.version,
    values: { ...values, ...dependentAnswers },
    photos: [],
  };
}

/** Keeps the Team ID and title of a finished form for the next one. */
export function rememberAuthorAnswers({ settings }: CoreServices, values: FormValues): void {
  // A form that was taken by radio or copied from paper names another team and author.
  if (values.source !== 'observed') return;
  const { teamIdLabel, title } = settings.store.getState();
  settings.update({
    teamIdLabel: readText(values, 'teamIdLabel') ?? teamIdLabel,
    title: title || (readText(values, 'authorTitle') ?? ''),
  });
}
