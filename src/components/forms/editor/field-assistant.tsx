import { isAnswered } from '@/lib/forms/answer-checks';
import type { LocalizedField } from '@/lib/forms/template';

import { AddressLookup } from './address-lookup';
import {
  FutureTimeWarning,
  LastReportedCount,
  PositionWarning,
  VictimNumberWarning,
} from './answer-warnings';
import { WorksiteChooser } from './worksite-chooser';
import { WorksiteNumbering } from './worksite-numbering';

/** The lookup, suggestion or warning that goes under a field, if it has one. */
export function FieldAssistant({ field, value }: { field: LocalizedField; value: unknown }) {
  switch (field.behavior) {
    case 'addressLookup':
      return <AddressLookup fieldKey={field.key} />;
    case 'nextVictimNumber':
      return <VictimNumberWarning />;
    case 'nextWorksiteId':
      return isAnswered(value) ? null : <WorksiteNumbering fieldKey={field.key} />;
  }
  // The worksite rules read these keys in every template.
  switch (field.key) {
    case 'worksiteId':
      return <WorksiteChooser />;
    case 'position':
      return <PositionWarning />;
    case 'liveContactCount':
      return <LastReportedCount countName="live" />;
    case 'missingCount':
      return <LastReportedCount countName="missing" />;
  }
  return field.defaultsToNow ? <FutureTimeWarning value={value} /> : null;
}
