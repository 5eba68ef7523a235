import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Marking } from '@/db/schema/markings';
import { useStoredForm } from '@/hooks/forms/use-stored-form';
import { useWorksites } from '@/hooks/use-worksites';
import { findMarkingSite, isClosingMarking, isMarkingOutdated } from '@/lib/markings/marking-site';

interface OutdatedNoticeProps {
  marking: Marking;
  /** Shows the title only. */
  isCompact?: boolean;
}

function ClosingMarkingCheck({ marking, isCompact = false }: OutdatedNoticeProps) {
  const { t } = useTranslation('markings');
  const form = useStoredForm(marking.formId);
  const site = findMarkingSite(useWorksites(), form, marking.fields.worksiteId ?? '');
  if (!isMarkingOutdated(marking.fields, site)) return null;
  return (
    <Notice
      tone="danger"
      title={t('details.outdatedTitle')}
      message={isCompact ? undefined : t('details.outdatedMessage')}
    />
  );
}

/** Warns wherever a marking says that nobody is left, while the forms now report victims. */
export function OutdatedNotice(props: OutdatedNoticeProps) {
  return isClosingMarking(props.marking.fields) ? <ClosingMarkingCheck {...props} /> : null;
}
