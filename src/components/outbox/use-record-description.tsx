import type { Href } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Route from 'lucide-react-native/icons/route';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIcon } from '@/components/forms/form-icon';
import { IconTile } from '@/components/ui/icon-tile';
import { WaypointIcon } from '@/components/waypoints/waypoint-icon';
import type { Repositories } from '@/db/repositories';
import type { RecordReference } from '@/db/repositories/outbox';
import { useLanguage } from '@/hooks/use-language';
import { useLocalQuery } from '@/hooks/use-local-query';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { getIconLabel } from '@/lib/icons/icon-text';

export interface RecordDescription {
  leading: ReactNode;
  title: string;
  /** What kind of record it is. */
  subtitle: string;
  href?: Href;
  /** Where its content is corrected. */
  editHref?: Href;
}

function readRecord(repositories: Repositories, { recordType, recordId }: RecordReference) {
  const { forms, waypoints, tracks, markings, messages, annotations } = repositories;
  return {
    form: recordType === 'form' ? forms.get(recordId) : null,
    waypoint: recordType === 'waypoint' ? waypoints.get(recordId) : null,
    track: recordType === 'track' ? tracks.get(recordId) : null,
    marking: recordType === 'marking' ? markings.get(recordId) : null,
    message: recordType === 'message' ? messages.get(recordId) : null,
    annotation: recordType === 'annotation' ? annotations.get(recordId) : null,
  };
}

/** How the Outbox names a record. One that is no longer on the phone is being deleted. */
export function useRecordDescription({ recordType, recordId }: RecordReference): RecordDescription {
  const { t } = useTranslation(['outbox', 'markings']);
  const language = useLanguage();
  const { form, waypoint, track, marking, message, annotation } = useLocalQuery({
    key: ['outbox', 'record', recordId],
    tables: [`${recordType}s`],
    read: (repositories) => readRecord(repositories, { recordType, recordId }),
  });
  const typeName = t(`types.${recordType}`);

  if (form) {
    const { title, templateName } = summarizeForm(form, language);
    return {
      leading: <FormIcon form={form} />,
      title,
      subtitle: templateName,
      href: `/forms/${recordId}`,
      editHref: `/forms/${recordId}/edit`,
    };
  }
  if (waypoint) {
    return {
      leading: <WaypointIcon iconId={waypoint.iconId} size={44} />,
      title: waypoint.name || getIconLabel(waypoint.iconId, language),
      subtitle: typeName,
      href: `/waypoints/${recordId}`,
      editHref: `/waypoints/${recordId}/edit`,
    };
  }
  if (track) {
    return {
      leading: <IconTile icon={Route} />,
      title: track.name,
      subtitle: `${typeName} · ${formatDistance(track.distanceM, language)}`,
      href: `/tracks/${recordId}`,
    };
  }
  if (marking) {
    const kindTitle = t(`markings:titles.${marking.fields.kind}`);
    return {
      leading: <IconTile icon={SprayCan} />,
      title: marking.fields.worksiteId || kindTitle,
      subtitle: marking.fields.worksiteId ? kindTitle : typeName,
      href: `/markings/${recordId}`,
      editHref: `/markings/${recordId}/edit`,
    };
  }
  if (message) {
    const leading = <IconTile icon={MessageSquare} />;
    return { leading, title: message.text, subtitle: typeName, href: '/chat' };
  }
  if (annotation) {
    const title = t(`annotations.${annotation.status}`);
    return { leading: <IconTile icon={Tag} />, title, subtitle: annotation.note || typeName };
  }
  const title = t(`deletions.${recordType}`);
  return { leading: <IconTile icon={Trash2} />, title, subtitle: t('deletionNote') };
}
