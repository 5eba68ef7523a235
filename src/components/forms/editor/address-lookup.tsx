import MapPinSearch from 'lucide-react-native/icons/map-pin-search';
import { useTranslation } from 'react-i18next';

import type { NearbyAddress } from '@/api/generated/schema';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAddressLookup } from '@/hooks/forms/use-address-lookup';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { isAnswered, isPosition } from '@/lib/forms/answer-checks';

import { useEditorContext } from './editor-context';
import { useAnswers } from './use-answers';

/** Fills a blank address from the form's position. A typed address is replaced only on request. */
export function AddressLookup({ fieldKey }: { fieldKey: string }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { editor } = useEditorContext();
  const { isAvailable, request } = useAddressLookup();
  const { position, [fieldKey]: address } = useAnswers(['position', fieldKey]);
  if (!isAvailable || !isPosition(position)) return null;

  function fillBlankAddress(result: NearbyAddress | null) {
    // Read now, since the user may have typed while the request was under way.
    const isBlank = !isAnswered(editor.getValues()[fieldKey]);
    if (result && isBlank) editor.setAnswers({ [fieldKey]: result.label });
  }

  function renderResult() {
    if (request.isError) return <Notice tone="warning" message={t('address.failed')} />;
    if (request.data === undefined) return null;
    if (request.data === null) return <Notice tone="neutral" message={t('address.notFound')} />;

    const { label, distanceM } = request.data;
    const distance = formatDistance(distanceM, language);
    if (label === address)
      return <Notice tone="success" message={t('address.found', { distance })} />;
    return (
      <Notice
        tone="info"
        title={label}
        message={t('address.found', { distance })}
        action={{
          label: t('address.use'),
          onPress: () => editor.setAnswers({ [fieldKey]: label }),
        }}
      />
    );
  }

  const isResultCurrent =
    request.variables?.lat === position.lat && request.variables.lon === position.lon;
  return (
    <>
      {isResultCurrent ? renderResult() : null}
      <Button
        variant="link"
        icon={MapPinSearch}
        label={t('address.lookUp')}
        isLoading={request.isPending}
        onPress={() => request.mutate(position, { onSuccess: fillBlankAddress })}
        className="-my-1 self-start"
      />
    </>
  );
}
