import { Linking, Platform } from 'react-native';
import Mailer from 'react-native-mail';

/**
 * iOS reports `sent`, `saved` or `cancelled`. Android reports only `opened`.
 * `unavailable` means that the phone has no mail app or account.
 * @typedef {'sent' | 'saved' | 'cancelled' | 'opened' | 'unavailable'} MailResult
 */

export const mail = {
  /**
   * Opens the mail composer with a plain-text `body`. Each attachment is
   * `{ path, mimeType, name }` and lies under the cache directory. Android
   * ignores `name` and shows the file's own.
   * @returns {Promise<MailResult>}
   */
  async composeMail({ recipient, subject, body, attachments = [] }) {
    // Apps other than mail clients also accept the library's Android intent.
    if (Platform.OS === 'android' && !(await Linking.canOpenURL('mailto:'))) {
      return 'unavailable';
    }
    const message = {
      recipients: recipient ? [recipient] : [],
      subject,
      body,
      attachments,
    };
    return new Promise((resolve, reject) => {
      Mailer.mail(message, (errorCode, result) => {
        if (errorCode === 'not_available') {
          resolve('unavailable');
        } else if (errorCode) {
          reject(new Error(`Mail composer failed: ${errorCode}`));
        } else {
          resolve(result);
        }
      });
    });
  },
};
