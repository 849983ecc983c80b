export default {
  menu: {
    Announcements: 'Announcements',
  },
  fieldNames: {
    translations: 'Translations',
  },
  notices: {
    assignment: {
      announced: {
        title: 'New announcement',
        body: 'From {{person}}',
      },
      instructionsChanged: {
        title: 'Instructions changed',
        body: '{{site}}',
      },
      severalInstructions: {
        title: 'Instructions changed',
        body: '{{count}} changes at your sites',
      },
    },
  },
  sync: {
    entities: {
      announcements: 'Announcement',
      'announcement-reads': 'Announcement understood',
      'instruction-reads': 'Instructions read',
    },
  },
  announcements: {
    announce: 'Announce',
    new: 'New announcement',
    none: 'No announcements yet',
    hint: 'Tell a team or a site something, and see who has read it.',
    message: 'Message',
    messageHint: 'Nobody can reply. Put door codes in the site’s instructions.',
    recipients: 'Recipients',
    personCount_one: '{{count}} person',
    personCount_other: '{{count}} people',
    everyone: 'Everyone',
    ownAgents: 'All my agents',
    anySite: 'Any site',
    noRecipients: 'No recipients',
    noRecipientsHint:
      'It reaches nobody for now. Anyone added by its last day will get it.',
    saved: 'Announcement saved',
    heading: '{{addressee}} · from {{author}}',
    understood: 'Understood',
    until: 'Until {{day}}',
    endedOn: 'Ended {{day}}',
    endedHeading: 'Ended',
    readCount: '{{readCount}} of {{total}} read',
    notRead: 'Not read',
    readAt: 'Read · {{time}}',
    end: 'End now',
    endQuestion: 'End this announcement?',
    endHint: 'Those who have not read it will no longer see it.',
    ended: 'Announcement ended',
  },
  instructions: {
    changed: 'Changed',
    removed: 'This site no longer has instructions.',
    outdated: 'Outdated',
    outdatedNote:
      'Follow the text above. The translation below is older, and its codes may be wrong.',
    translationsHint:
      'Each agent reads their own language, or else the original.',
    removeTranslation: 'Remove the translation: {{languageName}}',
    originalChanged: 'The original has changed.',
    stillRight: 'Still right',
    outdatedWarning:
      'Not updated: {{languageNames}}. Its readers will see the original first.',
  },
};
