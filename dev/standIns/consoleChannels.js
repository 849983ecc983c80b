const printing = kind => ({
  send: async ({ to, text }) => console.log(`\n${kind} to ${to}: ${text}`),
});

/** A MailChannel and an SmsChannel that write to the terminal. */
export const consoleChannels = { mail: printing('Mail'), sms: printing('SMS') };
