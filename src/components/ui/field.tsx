import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineIcon } from './line-icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** Shown at the end of the label row: a paper form's code or a character count. */
  annotation?: string;
  helpText?: string;
  error?: string;
}

/** Puts a label above any control, and its error or help text below. */
export function Field({
  label,
  isRequired = false,
  annotation,
  helpText,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" className="flex-1">
          {label}
          {isRequired ? (
            <Text variant="label" color="danger" accessibilityHint={t('required')}>
              {'\u00A0*'}
            </Text>
          ) : null}
        </Text>
        {annotation ? <Text variant="caption">{annotation}</Text> : null}
      </View>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <LineIcon as={CircleAlert} size={16} color="danger" />
          <Text color="danger" className="flex-1 text-label">
            {error}
          </Text>
        </View>
      ) : null}
      {helpText && !error ? <Text variant="caption">{helpText}</Text> : null}
    </View>
  );
}
