/**
 * The interfaces through which the server reaches a person. Whoever starts the
 * server may hand in `channels: { mail, sms, push }`, and it works with none.
 * The PushChannel is in server/push/sendPush.js.
 *
 * @typedef {object} MailChannel
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<void>} send
 *
 * @typedef {object} SmsChannel
 * @property {(message: { to: string, text: string }) => Promise<void>} send
 */

export const hasChannel = ({ mail, sms }) => Boolean(mail || sms);

/** By mail where it can, or else by SMS. Someone who has neither gets nothing. */
export const deliver = async ({ mail, sms }, person, { subject, text }) => {
  if (mail && person.email)
    await mail.send({ to: person.email, subject, text });
  else if (sms && person.phone) await sms.send({ to: person.phone, text });
};
