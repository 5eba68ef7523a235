import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhotoReference } from '@/api/generated/schema';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Field } from '@/components/ui/field';
import { usePhotoImport } from '@/hooks/photos/use-photo-import';
import { MAX_PHOTO_COUNT } from '@/lib/photos/photo-limits';
import type { PhotoOwner } from '@/services/photos/photo-importer';

import { CameraModal } from './camera-modal';
import { PhotoGallery } from './photo-gallery';
import { PhotoProblemNotice } from './photo-problem-notice';

interface EditablePhotoStripProps extends PhotoOwner {
  photos: PhotoReference[];
  /** Store the list at once: each file is already on disk. Without it the strip is read-only. */
  onChange: (photos: PhotoReference[]) => void;
  helpText?: string;
}

type PhotoStripProps = Omit<EditablePhotoStripProps, 'onChange'> &
  Partial<Pick<EditablePhotoStripProps, 'onChange'>>;

function EditablePhotoStrip({ photos, onChange, helpText, ...owner }: EditablePhotoStripProps) {
  const { t } = useTranslation('photos');
  const photoImport = usePhotoImport(owner, photos, onChange);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isFull = photoImport.remainingCount === 0;

  async function openCamera() {
    Keyboard.dismiss();
    setIsCameraOpen(await photoImport.requestCamera());
  }

  return (
    <Field
      label={t('title')}
      annotation={t('countOfMax', { number: photos.length, max: MAX_PHOTO_COUNT })}
      helpText={isFull ? t('limitReached', { max: MAX_PHOTO_COUNT }) : helpText}
    >
      <PhotoGallery
        photos={photos}
        pendingCount={photoImport.pendingCount}
        onRemove={(photoId) => onChange(photos.filter(({ id }) => id !== photoId))}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Camera}
          label={t('takePhoto')}
          isDisabled={isFull}
          onPress={() => void openCamera()}
        />
        <Button
          variant="secondary"
          icon={Images}
          label={t('choosePhotos')}
          isDisabled={isFull}
          onPress={() => void photoImport.importFromLibrary()}
        />
      </ButtonRow>
      {isCameraOpen ? (
        <CameraModal
          photos={photos}
          photoImport={photoImport}
          onClose={() => setIsCameraOpen(false)}
        />
      ) : (
        <PhotoProblemNotice problem={photoImport.problem} />
      )}
    </Field>
  );
}

/** The photos of a form or waypoint, under their own label. Read-only and empty, it is not shown. */
export function PhotoStrip({ onChange, ...props }: PhotoStripProps) {
  const { t } = useTranslation('photos');
  if (onChange) return <EditablePhotoStrip {...props} onChange={onChange} />;
  if (props.photos.length === 0) return null;
  return (
    <Field label={t('title')}>
      <PhotoGallery photos={props.photos} />
    </Field>
  );
}
