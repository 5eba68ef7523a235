import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ExportDocument, ExportFormat } from '@/lib/export/export-document';
import { serializeDocument } from '@/lib/export/serialize-document';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

interface DocumentSharing {
  shareDocument(format: ExportFormat): void;
  pendingFormat: ExportFormat | null;
}

export function useShareDocument(createDocument: () => ExportDocument): DocumentSharing {
  const { t } = useTranslation('tracks');
  const { sharing } = useServices().adapters;
  const mutation = useMutation({
    async mutationFn(format: ExportFormat) {
      // The spinner renders before a long track blocks the thread.
      await yieldToEventLoop();
      const exportDocument = createDocument();
      const content = serializeDocument(exportDocument, format);
      await sharing.shareFile({ title: exportDocument.name, type: format, content });
    },
    onError: () => showToast({ tone: 'error', message: t('export.failed') }),
  });
  return {
    shareDocument: mutation.mutate,
    pendingFormat: mutation.isPending ? mutation.variables : null,
  };
}
