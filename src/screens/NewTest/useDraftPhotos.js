import { useNotifications } from '../../context/NotificationProvider';
import { useCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { draftEndpoints } from '../../store/endpoints/drafts';

export function useDraftPhotos({ testDraft, updateDraft }) {
  const { isBlocked, ensureAccess } = usePermission('camera');
  const capturePhoto = useCommand(
    draftEndpoints.capturePhoto,
    'Photo not added',
  );
  const discardUnsavedPhotos = useCommand(draftEndpoints.discardUnsavedPhotos);
  const { showToast } = useNotifications();
  const photoEditor = useDisclosure();

  async function takePhoto() {
    if (!(await ensureAccess())) {
      return;
    }
    // Android may end the process while the camera is open. An edited draft resumes.
    updateDraft({});
    const { data: photo } = await capturePhoto();
    if (photo) {
      updateDraft(({ photos }) => ({ photos: [...photos, photo] }));
      photoEditor.open(photo);
    }
  }

  function savePhoto(photo) {
    photoEditor.close();
    showToast('Photo added to this test');
    updateDraft(({ photos }) => ({
      photos: photos.map(other => (other.id === photo.id ? photo : other)),
    }));
  }

  function deletePhoto(photo) {
    photoEditor.close();
    updateDraft(({ photos }) => ({
      photos: photos.filter(other => other.id !== photo.id),
    }));
    return discardUnsavedPhotos({ id: testDraft.id, photos: [photo] });
  }

  return {
    isCameraBlocked: isBlocked,
    editedPhoto: photoEditor.value,
    openEditor: photoEditor.open,
    closeEditor: photoEditor.close,
    takePhoto,
    savePhoto,
    deletePhoto,
  };
}
