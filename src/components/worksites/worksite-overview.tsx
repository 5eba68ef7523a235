import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionText } from '@/components/position/position-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/text';
import type { Worksite } from '@/lib/worksites/types';

import { HazardNotice } from './hazard-notice';
import { useWorksiteActions } from './use-worksite-actions';
import { useWorksiteText } from './use-worksite-text';
import { WorksiteCounts } from './worksite-counts';
import { FlagNotices } from './worksite-flags';

function LocationCard({ worksite }: { worksite: Worksite }) {
  const { t } = useTranslation('worksites');
  const { building } = useWorksiteText(worksite);
  const { address, sector, boundaryDescription, position } = worksite;
  const details = joinDetails(building, sector && t('sector', { sector }));
  if (!address && !details && !boundaryDescription && !position) return null;

  return (
    <>
      <SectionHeading title={t('location')} />
      <Card className="gap-1">
        {address ? <Text variant="strong">{address}</Text> : null}
        {details ? <Text variant="caption">{details}</Text> : null}
        {boundaryDescription ? <Text>{boundaryDescription}</Text> : null}
        {position ? <PositionText position={position} /> : null}
      </Card>
    </>
  );
}

/** The top of a worksite's page, in the order that a team arriving there needs it. */
export function WorksiteOverview({ worksite }: { worksite: Worksite }) {
  const { t } = useTranslation('worksites');
  const actions = useWorksiteActions(worksite.key);
  const { hazards } = worksite;
  const hasHazards = hazards.types.length + hazards.notes.length > 0;

  return (
    <View className="gap-3 pb-3">
      {hasHazards ? (
        <HazardNotice hazards={hazards} />
      ) : (
        <Notice
          tone="neutral"
          message={t('noHazards')}
          className="border border-border bg-surface"
        />
      )}
      <FlagNotices flags={worksite.flags} tone="danger" />
      <WorksiteCounts worksite={worksite} />
      <FlagNotices flags={worksite.flags} tone="info" />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={RefreshCcw}
          label={t(worksite.latestTriage ? 'actions.retriage' : 'actions.triage')}
          onPress={() => actions.startForm('triage')}
        />
        <Button
          variant="secondary"
          icon={SprayCan}
          label={t('actions.marking')}
          onPress={actions.startMarking}
        />
      </ButtonRow>
      <LocationCard worksite={worksite} />
      <SectionHeading title={t('timeline.title')} />
    </View>
  );
}
