import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/hooks/use-language';
import { useThemeColors } from '@/hooks/use-theme';
import { PDF_SIZE_LIMIT_BYTES } from '@/lib/pdf/pdf-source';
import { formatByteCount } from '@/lib/text';
import type { PdfDownloadProgress } from '@/services/pdf-maps/download-pdf';
import { usePdfDownloadStore } from '@/stores/pdf-download-store';
import { showToast } from '@/stores/toast-store';
import { useServices } from '@/stores/use-services';

const LIMIT_MB = PDF_SIZE_LIMIT_BYTES / 1e6;

function DownloadProgress({ receivedByteCount, totalByteCount }: PdfDownloadProgress) {
  const { t } = useTranslation('pdfMaps');
  const language = useLanguage();
  const colors = useThemeColors();
  const received = formatByteCount(receivedByteCount, language);

  if (totalByteCount === null) {
    return (
      <View className="flex-row items-center gap-2">
        <ActivityIndicator color={colors.accentText} aria-label={t('download.progressLabel')} />
        <Text variant="caption" isNumeric className="shrink">
          {receivedByteCount === 0
            ? t('download.connecting')
            : t('download.received', { received })}
        </Text>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <ProgressBar
        fraction={receivedByteCount / totalByteCount}
        label={t('download.progressLabel')}
      />
      <Text variant="caption" isNumeric>
        {t('download.receivedOfTotal', {
          received,
          total: formatByteCount(totalByteCount, language),
        })}
      </Text>
    </View>
  );
}

/** The download belongs to the service: it goes on when this form closes, and ends in a toast. */
export function PdfDownloadForm({ onOpenMap }: { onOpenMap: (pdfMapId: string) => void }) {
  const { t } = useTranslation('pdfMaps');
  const { pdfMapLibrary } = useServices();
  const { address, progress, problem } = usePdfDownloadStore((state) => state);
  // A sheet renders late for a keystroke that passes through a store, which moves the caret.
  const [text, setText] = useState(address);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function changeAddress(nextText: string) {
    setText(nextText);
    pdfMapLibrary.setAddress(nextText);
  }

  async function startDownload() {
    const result = await pdfMapLibrary.downloadMap(text);
    if (result.status === 'saved') {
      const openMap = () => onOpenMap(result.pdfMap.id);
      if (isMountedRef.current) return openMap();
      const message = t('download.done', { title: result.pdfMap.title });
      showToast({
        tone: 'success',
        message,
        action: { label: t('download.open'), onPress: openMap },
      });
    } else if (result.status === 'failed' && !isMountedRef.current) {
      showToast({ tone: 'error', message: t(`problems.${result.problem}`, { limitMb: LIMIT_MB }) });
    }
  }

  return (
    <>
      <TextField
        label={t('address.label')}
        placeholder="https://"
        helpText={problem ? undefined : t('address.help', { limitMb: LIMIT_MB })}
        error={problem ? t(`problems.${problem}`, { limitMb: LIMIT_MB }) : undefined}
        value={text}
        onChangeText={changeAddress}
        onSubmitEditing={startDownload}
        editable={progress === null}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      {progress ? (
        <>
          <DownloadProgress {...progress} />
          <Button
            variant="secondary"
            label={t('download.cancel')}
            onPress={pdfMapLibrary.cancelDownload}
          />
        </>
      ) : (
        <Button icon={Download} label={t('download.start')} onPress={startDownload} />
      )}
    </>
  );
}
