import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormMarkings } from '@/components/markings/form-markings';
import { PhotoStrip } from '@/components/photos/photo-strip';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { LocalizedSection } from '@/lib/forms/template';

import { useEditorContext, useEditorState } from './editor-context';
import { EditorField } from './editor-field';
import { RepeatingRows } from './repeating-rows';
import type { EditorNavigation } from './use-editor-navigation';

function PhotosPage() {
  const { t } = useTranslation('forms');
  const { editor } = useEditorContext();
  const photos = useEditorState((state) => state.photos);
  return (
    <>
      <Card>
        <PhotoStrip
          ownerType="form"
          ownerId={editor.formId}
          photos={photos}
          onChange={editor.setPhotos}
          helpText={t('editor.photosHelp')}
        />
      </Card>
      <FormMarkings formId={editor.formId} isEditable />
    </>
  );
}

/** The triage category is a result of the fields above it, so it has a card of its own. */
function SectionFields({ section }: { section: LocalizedSection }) {
  const categoryField = section.fields.find(({ behavior }) => behavior === 'triageCategory');
  return (
    <>
      <Card className="gap-4">
        {section.fields.map((field) =>
          field === categoryField ? null : <EditorField key={field.key} field={field} />,
        )}
      </Card>
      {categoryField ? (
        <Card>
          <EditorField field={categoryField} />
        </Card>
      ) : null}
    </>
  );
}

interface EditorPagesProps {
  navigation: EditorNavigation;
  onSelectPage: (key: string) => void;
}

export function EditorPages({ navigation, onSelectPage }: EditorPagesProps) {
  const { t } = useTranslation('forms');
  const { pages, activeKey, visitedKeys, expandedRowPath, expandRow } = navigation;
  const nextPage = pages[pages.findIndex(({ key }) => key === activeKey) + 1];

  function renderPage(section: LocalizedSection | undefined) {
    if (!section) return <PhotosPage />;
    if (!section.repeat) return <SectionFields section={section} />;
    return (
      <RepeatingRows
        section={section}
        repeat={section.repeat}
        expandedRowPath={expandedRowPath}
        onExpandRow={expandRow}
      />
    );
  }

  return (
    <>
      {pages.map(({ key, section }) =>
        visitedKeys.has(key) ? (
          <View
            key={key}
            className="gap-3"
            style={{ display: key === activeKey ? 'flex' : 'none' }}
          >
            {renderPage(section)}
          </View>
        ) : null,
      )}
      {nextPage ? (
        <Button
          variant="link"
          icon={ArrowRight}
          label={t('editor.next', { title: nextPage.title })}
          onPress={() => onSelectPage(nextPage.key)}
          className="min-h-13 border border-border bg-surface"
        />
      ) : null}
    </>
  );
}
