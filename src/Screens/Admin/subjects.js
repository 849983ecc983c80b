/** What Admin looks after: each subject's records, its list and the form that adds one. */
export const SUBJECTS = {
  people: {
    icon: 'account-multiple-outline',
    entity: 'users',
    list: 'People',
    form: 'PersonForm',
  },
  teams: {
    icon: 'account-group-outline',
    entity: 'teams',
    list: 'Teams',
    form: 'TeamForm',
  },
  sites: {
    icon: 'office-building-outline',
    entity: 'sites',
    list: 'Sites',
    form: 'SiteForm',
  },
  catalogue: {
    icon: 'package-variant-closed',
    entity: 'catalogue-items',
    list: 'Catalogue',
    form: 'ItemForm',
  },
  checklists: {
    icon: 'format-list-checks',
    entity: 'checklist-templates',
    list: 'Checklists',
    form: 'ChecklistForm',
  },
  closures: { icon: 'lock-outline', entity: 'closures', list: 'Closures' },
  holidays: { icon: 'calendar-star', entity: 'holidays', list: 'Holidays' },
  deletions: {
    icon: 'account-remove-outline',
    entity: 'deletion-requests',
    list: 'DeletionRequests',
  },
  planning: {
    icon: 'calendar-text-outline',
    entity: 'assignments',
    list: 'Planning',
    form: 'AssignmentForm',
  },
};
