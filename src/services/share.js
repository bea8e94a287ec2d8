import Share from 'react-native-share';
import { convertPathToUri } from './fileUri';

function createFileOptions(files) {
  // Android throws on an empty urls array.
  if (files.length === 0) {
    return {};
  }
  const urls = files.map(({ path }) => convertPathToUri(path));
  // Android widens this type when the other files differ from it.
  const type = files[0].mimeType;
  // urls selects ACTION_SEND_MULTIPLE, which fewer Android apps accept.
  return urls.length === 1 ? { url: urls[0], type } : { urls, type };
}

export const share = {
  /**
   * Opens the share sheet with files, a message or both. Each file is
   * `{ path, mimeType }` and lies under the cache directory. Leave it there:
   * the receiving app may read it after this resolves.
   * @returns {Promise<boolean>} False when dismissed. On Android true means
   *   only that an app was chosen.
   */
  async shareContent({ files = [], subject, message }) {
    const { success } = await Share.open({
      ...createFileOptions(files),
      subject,
      // iOS would share an empty message as an extra item.
      message: message || undefined,
      failOnCancel: false,
    });
    return success;
  },
};
