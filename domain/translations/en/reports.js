export default {
  fieldNames: {
    title: 'Title',
    body: 'What happened',
  },
  reports: {
    report: 'Report',
    new: 'New report',
    edit: 'Edit report',
    save: 'Save report',
    saved: 'Report saved',
    author: 'Author',
    search: 'Search reports',
    none: 'No reports yet',
    noneHint:
      'Note what you find on site, with photos. It works without signal.',
  },
  pdf: {
    page: 'Page {{page}} of {{pages}}',
    missingGlyphs:
      '{{mark}} stands for a character that cannot be printed here. The app shows the full text.',
    address: 'Address',
    client: 'Client',
    share: 'Share PDF',
  },
};
