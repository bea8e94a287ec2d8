import { buildFileName } from '../formats/fileNames';
import { allocateOutgoingPath } from './storage/dataFiles';

export async function shareLabelImage(
  { services },
  { applianceId, pngBase64 },
) {
  const path = await allocateOutgoingPath(
    services,
    buildFileName(['Label', applianceId], 'png'),
  );
  await services.fileSystem.writeBase64(path, pngBase64);
  await services.share.shareContent({
    files: [{ path, mimeType: 'image/png' }],
  });
}
