import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LandPlot from 'lucide-react-native/icons/land-plot';

import { CategoryBadge } from '@/components/ui/category-badge';
import { IconTile } from '@/components/ui/icon-tile';
import type { FormContent } from '@/lib/forms/template';
import { templateIds } from '@/lib/forms/template-registry';
import { readCategory } from '@/lib/worksites/answers';

const iconsByTemplateId = new Map<string, LucideIcon>([
  [templateIds.triage, Building],
  [templateIds.report, HardHat],
  [templateIds.extrication, HeartPulse],
  [templateIds.sectorAssessment, LandPlot],
]);

export function getTemplateIcon(templateId: string): LucideIcon {
  return iconsByTemplateId.get(templateId) ?? ClipboardList;
}

interface FormIconProps {
  form: Pick<FormContent, 'templateId' | 'values'>;
  /** Hides the category of a form marked void or duplicate, which no longer counts. */
  isExcluded?: boolean;
}

/** A triage's category once it has one; otherwise the icon of the form's template. */
export function FormIcon({ form, isExcluded = false }: FormIconProps) {
  const category = readCategory(form.values);
  return category && !isExcluded ? (
    <CategoryBadge category={category} />
  ) : (
    <IconTile icon={getTemplateIcon(form.templateId)} />
  );
}
