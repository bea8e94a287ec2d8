import { initialWindowMetrics } from 'react-native-safe-area-context';
import { archive } from './archive';
import { createBluetooth } from './bluetooth';
import { calendar } from './calendar';
import { createCamera } from './camera';
import { CodeScannerView } from './CodeScannerView';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createFileSystem } from './fileSystem';
import { generateUuid } from './generateUuid';
import { createImagePicker } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { mail } from './mail';
import { pdf } from './pdf';
import { share } from './share';
import { SignaturePad } from './SignaturePad';
import { createSpeech } from './speech';
import { createSqlite } from './sqlite';
import { system } from './system';
import { upload } from './upload';

/**
 * Creates the services that App uses on a phone. Each adapter documents its
 * own contract, and these rules hold for all of them:
 *
 * - A function returns a promise unless it is marked synchronous.
 * - A path is absolute and has no `file://` prefix.
 * - A failure rejects with an `Error`.
 */
export function createNativeServices() {
  const camera = createCamera();

  return {
    archive,
    bluetooth: createBluetooth(),
    calendar,
    camera,
    CodeScannerView,
    DatePicker,
    documents,
    fileSystem: createFileSystem(),
    generateUuid,
    imagePicker: createImagePicker(camera),
    initialSafeAreaMetrics: initialWindowMetrics,
    keyValueStorage,
    mail,
    pdf,
    share,
    SignaturePad,
    speech: createSpeech(),
    sqlite: createSqlite(),
    system,
    upload,
  };
}
