import type { FormValues } from '@/lib/forms/template';
import { AUTOSAVE_DELAY_MS } from '@/services/forms/autosave';
import { startForm } from '@/services/forms/start-form';

import { createTestServices } from '../../../../test/support/create-test-services';
import { createFormContent, requireTemplate } from '../../../../test/support/form-values';
import { addPhoto } from '../../../../test/support/record-inputs';
import { createFormEditor } from '../form-editor';

const triage = requireTemplate('structure-triage');
const validAnswers = createFormContent('structure-triage').values;

async function openTriage(answers: FormValues = {}) {
  const services = await createTestServices();
  jest.useFakeTimers();
  const editor = createFormEditor(services, triage, startForm(services, triage));
  editor.setAnswers(answers);
  const getStoredForm = () => services.repositories.forms.get(editor.formId);
  return { services, editor, getStoredForm };
}

afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('stores no draft of a form that was only opened', async () => {
    const { editor, getStoredForm } = await openTriage();

    editor.flush();

    expect(getStoredForm()).toBeNull();
  });

  it('is not postponed by continuous typing', async () => {
    const { editor, getStoredForm } = await openTriage({ address: 'M' });

    jest.advanceTimersByTime(AUTOSAVE_DELAY_MS - 1);
    editor.setAnswers({ address: 'Ma' });
    jest.advanceTimersByTime(1);

    expect(getStoredForm()).toMatchObject({ state: 'draft', values: { address: 'Ma' } });
  });

  it('keeps 12 answers and a photo when the process is killed in the camera', async () => {
    const answers = {
      ...validAnswers,
      sector: 'B',
      deceasedCount: 0,
      buildingUse: 'school',
      hazards: ['gas'],
    };
    const { services, editor } = await openTriage(answers);
    const photo = await addPhoto(services, editor.formId);

    editor.setPhotos([photo]);
    jest.clearAllTimers();
    const { repositories } = await services.restart();

    expect(Object.keys(answers)).toHaveLength(12);
    expect(repositories.forms.get(editor.formId)).toMatchObject({
      values: answers,
      photos: [photo],
    });
  });

  it('stores a cleared count as unknown, not as 0', async () => {
    const { editor, getStoredForm } = await openTriage({ missingCount: 3 });

    editor.setAnswers({ missingCount: undefined });
    editor.flush();

    expect(getStoredForm()?.values).not.toHaveProperty('missingCount');
  });

  it('stores nothing after the draft was abandoned', async () => {
    const { editor, getStoredForm } = await openTriage({ address: 'Main St' });

    editor.abandon();
    jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);

    expect(getStoredForm()).toBeNull();
  });
});

describe('full storage', () => {
  async function failToSave() {
    const fixture = await openTriage({ address: 'Main St' });
    fixture.services.device.setState({ isStorageFull: true });
    fixture.editor.flush();
    return fixture;
  }

  it('is reported', async () => {
    const { editor } = await failToSave();

    expect(editor.store.getState().saveState).toBe('failed');
  });

  it('loses nothing once space is free', async () => {
    const { services, editor, getStoredForm } = await failToSave();

    services.device.setState({ isStorageFull: false });
    editor.save();

    expect(getStoredForm()?.values.address).toBe('Main St');
  });
});

it('keeps the category in step with the counts', async () => {
  const { editor } = await openTriage(validAnswers);

  editor.setAnswers({ confirmedLiveCount: 0 });

  expect(editor.getValues().triageCategory).toBe('C');
});

describe('complete', () => {
  it('refuses a form with an error', async () => {
    const { editor } = await openTriage({ ...validAnswers, missingCount: '1,2,3' });

    expect(editor.complete).toThrow('missingCount');
  });

  it('stores the position and address beside the answers', async () => {
    const { editor, getStoredForm } = await openTriage({ ...validAnswers, address: 'Main St' });

    editor.complete();

    expect(getStoredForm()).toMatchObject({ state: 'complete', lat: 36.2025, address: 'Main St' });
  });

  it('drops hidden answers', async () => {
    const { editor, getStoredForm } = await openTriage(validAnswers);
    editor.setAnswers({ confirmedLiveCount: 0 });

    editor.complete();

    expect(getStoredForm()?.values).not.toHaveProperty('isRescueUnder12Hours');
  });

  it('adds a photo that finishes importing after the upload was queued', async () => {
    const { services, editor, getStoredForm } = await openTriage(validAnswers);
    editor.complete();
    services.repositories.forms.enqueue(editor.formId);
    const photo = await addPhoto(services, editor.formId);

    editor.setPhotos([photo]);

    expect(getStoredForm()).toMatchObject({ state: 'queued', revision: 2, photos: [photo] });
  });

  it('remembers the Team ID', async () => {
    const { services, editor } = await openTriage(validAnswers);

    editor.complete();

    expect(services.settings.store.getState().teamIdLabel).toBe('NZL01');
  });

  it('does not remember the Team ID of a report taken by radio', async () => {
    const { services, editor } = await openTriage({ ...validAnswers, source: 'radio' });

    editor.complete();

    expect(services.settings.store.getState().teamIdLabel).toBe('');
  });
});
