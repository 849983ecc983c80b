export default {
  fieldNames: {
    title: 'Title',
    body: 'What happened',
    interventionId: 'Linked intervention',
  },
  reports: {
    report: 'Report',
    new: 'New report',
    edit: 'Edit report',
    save: 'Save report',
    saved: 'Report saved',
    unfinished: 'Unfinished report',
    bodyHint: 'What did you find, and what did you do?',
    author: 'Author',
    search: 'Search reports',
    none: 'No reports yet',
    noneHint:
      'Note what you find on site, with photos. It works without signal.',
    notLinked: 'No intervention',
    linkElsewhere: 'An intervention that is not on this device',
    suggestions: {
      done: 'Work completed',
      damage: 'Damage found',
      leak: 'Water leak',
      noAccess: 'No access',
      supplies: 'Low supplies',
    },
    flagged: 'To review',
    flags: {
      off_crew:
        'Its author had been taken off this work when the report arrived.',
      cancelled: 'This work had been cancelled when the report arrived.',
    },
    earlierVersions: 'Earlier versions',
    replacedAt: 'Replaced: {{when}}',
    edited: 'Edited',
  },
  pdf: {
    page: 'Page {{page}} of {{pages}}',
    missingGlyphs:
      '{{mark}} stands for a character that cannot be printed here. The app shows the full text.',
    address: 'Address',
    client: 'Client',
    share: 'Share PDF',
  },
  notices: {
    intervention: {
      reportFlagged: {
        title: 'Report to review',
        body: '{{person}} reported from {{site}} without being expected there on {{day}}.',
      },
    },
  },
};
