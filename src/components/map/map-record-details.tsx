import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { getFeatureKey, type MapFeatureReference } from '@/lib/map/layer-data';

import { MapRecordRow } from './map-record-row';
import { RecordSummary } from './record-summary';

const MAXIMUM_CHOICE_COUNT = 20;

interface MapRecordDetailsProps {
  records: MapRecords;
  references: MapFeatureReference[];
  onChoose: (reference: MapFeatureReference) => void;
}

/** The summary of the tapped record, or a choice when several lie under the finger. */
export function MapRecordDetails({ records, references, onChoose }: MapRecordDetailsProps) {
  const { t } = useTranslation('map');
  const [firstReference] = references;
  if (firstReference && references.length === 1) {
    return <RecordSummary records={records} reference={firstReference} />;
  }
  const hiddenCount = references.length - MAXIMUM_CHOICE_COUNT;
  return (
    <>
      <Text role="heading" variant="heading">
        {t('recordsHere', { count: references.length })}
      </Text>
      {references.slice(0, MAXIMUM_CHOICE_COUNT).map((reference) => (
        <Card key={getFeatureKey(reference)} onPress={() => onChoose(reference)}>
          <MapRecordRow records={records} reference={reference} />
        </Card>
      ))}
      {hiddenCount > 0 ? (
        <Text color="muted">{t('moreRecords', { count: hiddenCount })}</Text>
      ) : null}
    </>
  );
}
