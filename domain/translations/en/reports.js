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
};
