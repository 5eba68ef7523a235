import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { RecordRow } from '@/components/ui/record-row';
import { Text } from '@/components/ui/text';
import type { TransferableGroup } from '@/db/repositories/transfers';
import { useSaveAction } from '@/hooks/use-save-action';
import { useSessionStore } from '@/stores/session-store';
import { useServices } from '@/stores/use-services';

/** Records that were made for another team or server, which go to this team only on request. */
export function TransferableGroupCard({ group }: { group: TransferableGroup }) {
  const { t } = useTranslation('outbox');
  const { repositories } = useServices();
  const runSave = useSaveAction();
  const teamName = useSessionStore((state) => state.membership?.team.name);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = group.recordCount;

  return (
    <Card className="gap-2.5">
      <RecordRow
        leading={<IconTile icon={ArrowRightLeft} tone="warning" />}
        title={t('transferable.title', { count })}
        details={[
          group.teamName && t('transferable.madeFor', { teamName: group.teamName }),
          group.serverUrl && t('transferable.onServer', { address: group.serverUrl }),
        ]}
      />
      <Text color="muted" className="text-label">
        {t('transferable.explanation', { count })}
      </Text>
      <Button
        variant="secondary"
        label={t('transferable.move', { teamName })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('transferable.confirmTitle', { count, teamName })}
        message={t('transferable.confirmMessage')}
        confirmLabel={t('transferable.confirm')}
        onConfirm={() =>
          runSave(
            () => repositories.transfers.moveToCurrentTeam(group),
            t('transferable.moved', { teamName }),
          )
        }
      />
    </Card>
  );
}
