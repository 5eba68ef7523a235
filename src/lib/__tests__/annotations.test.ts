import { type AnnotationFacts, mapEffectiveAnnotations } from '@/lib/annotations';

function createAnnotation(facts: Partial<AnnotationFacts>): AnnotationFacts {
  const time = '2027-01-10T12:00:00Z';
  return { targetRecordId: 'form', status: 'void', createdAt: time, receivedAt: time, ...facts };
}

it('takes the annotation that reached the server last, whatever its phone clock said', () => {
  const later = createAnnotation({
    createdAt: '2000-01-01T00:00:00Z',
    receivedAt: '2027-01-10T12:05:00Z',
  });

  expect(mapEffectiveAnnotations([later, createAnnotation({})]).get('form')).toBe(later);
});

it('takes an unsent annotation for the latest', () => {
  const unsent = createAnnotation({ createdAt: '2000-01-01T00:00:00Z', receivedAt: null });

  expect(mapEffectiveAnnotations([unsent, createAnnotation({})]).get('form')).toBe(unsent);
});

it('has no entry for a record that was made active again', () => {
  const undo = createAnnotation({ status: 'active', receivedAt: '2027-01-10T12:05:00Z' });

  expect(mapEffectiveAnnotations([createAnnotation({}), undo]).size).toBe(0);
});
