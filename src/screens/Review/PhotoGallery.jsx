import { Section } from '../../components';
import { FullScreenOverlay } from '../../components/overlays/FullScreenOverlay';
import { AnnotatedPhoto } from '../../components/photos/AnnotatedPhoto';
import { PhotoStage } from '../../components/photos/PhotoStage';
import { PhotoThumbnails } from '../../components/photos/PhotoThumbnails';
import { useDisclosure } from '../../hooks/useDisclosure';

export function PhotoGallery({ photos }) {
  const viewer = useDisclosure();
  const photo = viewer.value;
  return (
    photos.length > 0 && (
      <Section title="Photos">
        <PhotoThumbnails photos={photos} onSelect={viewer.open} />
        {viewer.isOpen && (
          <FullScreenOverlay title="Photo" onClose={viewer.close}>
            <PhotoStage photo={photo}>
              {size => <AnnotatedPhoto photo={photo} size={size} />}
            </PhotoStage>
          </FullScreenOverlay>
        )}
      </Section>
    )
  );
}
