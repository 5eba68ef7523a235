import { isAnswered } from '@/lib/forms/answer-checks';
import type { LocalizedField } from '@/lib/forms/template';

import { AddressLookup } from './address-lookup';
import { PositionWarning, VictimNumberWarning } from './answer-warnings';
import { WorksiteChooser } from './worksite-chooser';
import { WorksiteNumbering } from './worksite-numbering';

/** The lookup, suggestion or warning that goes under a field, if it has one. */
export function FieldAssistant({ field, value }: { field: LocalizedField; value: unknown }) {
  const { key, behavior } = field;
  if (behavior === 'addressLookup') return <AddressLookup fieldKey={key} />;
  if (behavior === 'nextVictimNumber') return <VictimNumberWarning />;
  if (behavior === 'nextWorksiteId') {
    return isAnswered(value) ? null : <WorksiteNumbering fieldKey={key} />;
  }
  if (key === 'worksiteId') return <WorksiteChooser />;
  return key === 'position' ? <PositionWarning /> : null;
}
