import { createTestServices } from '../../../test/support/create-test-services';
import { addPhoto, createFormInput } from '../../../test/support/record-inputs';
import type { FormFilter } from '../repositories/forms';

async function createRepositories() {
  return (await createTestServices()).repositories;
}

describe('the list', () => {
  async function createFilledRepository() {
    const { forms } = await createRepositories();
    forms.save({ ...createFormInput({ worksiteId: 'B-1' }), id: 'draft', state: 'draft' });
    forms.save({ ...createFormInput({ address: 'Şehit Cd, Kahramanmaraş' }), id: 'complete' });
    forms.saveAndEnqueue({ ...createFormInput(), id: 'queued', templateId: 'worksite-report' });
    return forms;
  }

  it.each<[FormFilter, string[]]>([
    [{ stage: 'drafts' }, ['draft']],
    [{ stage: 'completed' }, ['complete', 'queued']],
    [{ stage: 'uploaded' }, []],
    [{ templateId: 'worksite-report' }, ['queued']],
    [{ query: 'KAHRAMANMARAS sehit' }, ['complete']],
    [{ query: 'b–1' }, ['draft']],
    [{ query: '%' }, []],
    [{ excludedIds: ['draft'] }, ['complete', 'queued']],
  ])('filters by %j', async (filter, expectedIds) => {
    const forms = await createFilledRepository();

    const ids = forms.listMatching(filter, 10).map(({ id }) => id);

    expect(ids.sort()).toEqual(expectedIds);
  });

  it('counts each stage', async () => {
    const forms = await createFilledRepository();

    expect(forms.countByStage({})).toEqual({ all: 3, drafts: 1, completed: 2, uploaded: 0 });
  });

  it("does not search a victim's name", async () => {
    const { forms } = await createRepositories();
    forms.save(createFormInput({ victimName: 'Demir' }));

    expect(forms.listMatching({ query: 'demir' }, 10)).toEqual([]);
  });
});

describe('a correction of a queued form', () => {
  const original = { worksiteId: 'B-1', missingCount: 5 };
  const corrected = { worksiteId: 'B-1', missingCount: 7 };
  const copy = { id: 'form', templateId: 'structure-triage', templateVersion: 1, photos: [] };

  async function startCorrection() {
    const services = await createTestServices();
    const { forms } = services.repositories;
    const photo = await addPhoto(services, copy.id);
    forms.saveAndEnqueue({ ...copy, state: 'complete', values: original, photos: [photo] });
    forms.saveWorkingCopy({ ...copy, values: corrected });
    return { ...services.repositories, photo };
  }

  it('leaves the form as it was while it is unfinished', async () => {
    const { forms, photo } = await startCorrection();

    expect(forms.get(copy.id)).toMatchObject({
      state: 'queued',
      values: original,
      photos: [photo],
    });
  });

  it('is not in the outbox while it is unfinished', async () => {
    const { outbox } = await startCorrection();

    expect(JSON.parse(outbox.get(copy.id)?.payload ?? '').values).toEqual(original);
  });

  it('is queued as the next revision when it is completed', async () => {
    const { forms, outbox } = await startCorrection();

    forms.complete({ ...copy, values: corrected });

    expect(forms.get(copy.id)).toMatchObject({ state: 'queued', revision: 2, correction: null });
    expect(JSON.parse(outbox.get(copy.id)?.payload ?? '').values).toEqual(corrected);
  });

  it('keeps a removed photo when it is discarded', async () => {
    const { forms, photos, photo } = await startCorrection();

    forms.discardCorrection(copy.id);

    expect(forms.get(copy.id)).toMatchObject({ correction: null, photos: [photo] });
    expect(photos.get(photo.id)).not.toBeNull();
  });

  it('ends when the answers are changed back', async () => {
    const { forms, photo } = await startCorrection();

    forms.saveWorkingCopy({ ...copy, values: original, photos: [photo] });

    expect(forms.get(copy.id)?.correction).toBeNull();
  });
});

it('does not queue a form that is completed for the first time', async () => {
  const { forms, outbox } = await createRepositories();

  forms.complete({ ...createFormInput(), id: 'form', photos: [] });

  expect(outbox.get('form')).toBeNull();
});
