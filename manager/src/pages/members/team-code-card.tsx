import { useReplaceTeamCode, useTeamCode } from '@manager/api/members';
import { Card } from '@manager/components/ui/card';
import { CopyButton } from '@manager/components/ui/copy-button';
import { ConfirmDialog } from '@manager/components/ui/dialog';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { QueryContent } from '@manager/components/ui/error-state';
import { showToast } from '@manager/components/ui/toasts';
import { RefreshCw } from 'lucide-react';

function ReplaceCodeDialog({ onClose }: { onClose: () => void }) {
  const replaceCode = useReplaceTeamCode();
  return (
    <ConfirmDialog
      title="Replace the team code?"
      confirmLabel="Replace code"
      request={replaceCode}
      onClose={onClose}
      onConfirm={() =>
        replaceCode.mutate(undefined, {
          onSuccess: () => {
            showToast('The team has a new code.');
            onClose();
          },
        })
      }
    >
      <p className="text-muted">
        The old code stops working at once. Members and waiting requests are not affected.
      </p>
    </ConfirmDialog>
  );
}

export function TeamCodeCard() {
  const teamCode = useTeamCode();
  return (
    <Card title="Team code">
      <QueryContent query={teamCode}>
        {({ code }) => (
          <div className="flex flex-col items-start gap-3">
            <div className="flex w-full items-center justify-between rounded-lg bg-inset py-1 pe-1 ps-4">
              <p className="select-all font-bold text-title tracking-[0.12em]">{code}</p>
              <CopyButton text={code} name="team code" />
            </div>
            <p className="text-caption text-muted">
              Anyone with this code can ask to join. They see nothing until an admin approves them.
            </p>
            <DialogButton
              icon={RefreshCw}
              renderDialog={(close) => <ReplaceCodeDialog onClose={close} />}
            >
              Replace
            </DialogButton>
          </div>
        )}
      </QueryContent>
    </Card>
  );
}
