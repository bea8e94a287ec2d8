import { DAMAGED_PLUG_IMAGE, LOGO_IMAGE } from './sampleImages';

/** Stand-ins for the camera, the pickers, the viewer and the PDF printer. */
export function createMediaServices({ state, outbox, disk, host }) {
  let fileCount = 0;

  async function writeTemporaryFile(name, bytes) {
    fileCount += 1;
    const path = `/cache/temporary-${fileCount}/${name}`;
    await disk.putBytes(path, bytes);
    return path;
  }

  async function supplyImage(sampleImage) {
    const { bytes, width, height, mimeType } = state.nextPhoto ?? {
      ...sampleImage,
      bytes: await host.rasterizeSvg(sampleImage),
    };
    state.nextPhoto = null;
    return {
      path: await writeTemporaryFile('image', bytes),
      width,
      height,
      mimeType,
    };
  }

  return {
    camera: {
      getStatus: async () => state.cameraStatus,
      requestAccess: async () => state.cameraStatus,
    },
    imagePicker: {
      capturePhoto: () => supplyImage(DAMAGED_PLUG_IMAGE),
      pickImage: () => supplyImage(LOGO_IMAGE),
    },
    pdf: {
      renderPdf: async ({ html }) =>
        writeTemporaryFile('document.pdf', await host.printToPdf(html)),
    },
    documents: {
      async pickFile() {
        const file = state.nextFile ?? (await host.chooseFile?.()) ?? null;
        state.nextFile = null;
        return (
          file && {
            name: file.name,
            size: file.bytes.length,
            copyToCache: () => writeTemporaryFile(file.name, file.bytes),
          }
        );
      },
      async saveFile(file) {
        outbox.savedFiles.push(file);
        host.downloadFile?.(file.name, disk.readBytes(file.path));
        return true;
      },
      async viewFile(file) {
        outbox.viewedFiles.push(file);
        host.openFile?.(file.mimeType, disk.readBytes(file.path));
      },
    },
  };
}
