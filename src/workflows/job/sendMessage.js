/**
 * Opens the mail composer, or the share sheet on a phone without a mail
 * account. Only 'sent' means that the platform confirmed sending.
 * @returns {Promise<'sent' | 'saved' | 'cancelled' | 'opened' | 'shared'>}
 */
export async function sendMessage(
  { services },
  { recipient, subject, body, attachments = [] },
) {
  const mailResult = await services.mail.composeMail({
    recipient,
    subject,
    body,
    attachments,
  });
  if (mailResult !== 'unavailable') {
    return mailResult;
  }
  const isShared = await services.share.shareContent({
    files: attachments,
    subject,
    message: body,
  });
  return isShared ? 'shared' : 'cancelled';
}
