export default {
  fieldErrors: {
    holiday_exists: 'This day is already a holiday.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Site closed',
        body_one: 'No visit at {{site}} on {{day}}.',
        body_other:
          '{{count}} of your visits are off. The first: {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Site open again',
        body_one: 'Your visit at {{site}} on {{day}} is back.',
        body_other:
          '{{count}} of your visits are back. The first: {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Closure',
      holidays: 'Public holiday',
    },
  },
  admin: {
    groups: {
      calendar: 'Calendar',
    },
    closures: {
      title: 'Closures',
      summary: 'Days on which a site is closed',
    },
    holidays: {
      title: 'Public holidays',
      summary: 'The list, and the sites that close',
    },
  },
  fieldNames: {
    siteIds: 'Sites',
    closedOnHolidays: 'Closed on public holidays',
  },
  errorsByField: {
    siteIds: {
      required: 'Choose at least one site.',
    },
  },
  closures: {
    new: 'New closure',
    save: 'Save closure',
    saved: 'Closure saved',
    none: 'No closure is planned',
    hint: 'On a closed day, weekly visits are off and monthly ones wait for a new date.',
    past: 'Past',
    siteCount_one: '{{count}} site',
    siteCount_other: '{{count}} sites',
    reasons: {
      annual: 'Annual closure',
      works: 'Building works',
      school: 'School holidays',
    },
    effects: {
      closed_one: '{{count}} weekly visit will be closed.',
      closed_other: '{{count}} weekly visits will be closed.',
      to_reschedule_one: '{{count}} monthly visit will need a new date.',
      to_reschedule_other: '{{count}} monthly visits will need a new date.',
      standing_one:
        '{{count}} one-off or moved visit stays planned on these days.',
      standing_other:
        '{{count}} one-off or moved visits stay planned on these days.',
    },
    delete: 'Delete',
    deleted: 'Deleted',
    deleteQuestion: 'Delete this closure?',
    deleteHint:
      'Its visits come back. Past ones that nobody worked count as missed.',
    closedOn: 'The site is closed on {{day}} ({{reason}}).',
    visitClosed: 'The site is closed ({{reason}}), so there is no visit.',
    visitOwed: 'The site is closed ({{reason}}). This visit needs a new date.',
    visitStands:
      'The site is closed on this day ({{reason}}), but this visit stands.',
    reschedule: 'Choose a new date',
    archiveHint:
      'Switch off to archive. Its series end, and it is no longer offered in forms. Its history and one-off visits stay.',
    archiveWarning_one: 'Archiving ends {{count}} series at this site today.',
    archiveWarning_other: 'Archiving ends {{count}} series at this site today.',
    archiveEndsTerms: 'Its terms will end on {{day}}.',
  },
  holidays: {
    new: 'New public holiday',
    none: 'No coming holiday is listed',
    add: 'Add',
    addCount_one: 'Add {{count}} holiday',
    addCount_other: 'Add {{count}} holidays',
    fill: 'Fill from a country',
    fillHint: 'Choose a country to add a year of its holidays.',
    country: 'Country',
    region: 'Region',
    wholeCountry: 'Whole country',
    year: 'Year',
    listed: 'Listed',
    credit: 'Dates from the date-holidays project, CC BY-SA 3.0',
    closingSites: 'Sites that close',
    closingCount: '{{closing}} of {{total}}. The others work on holidays.',
    deleteQuestion: 'Delete this holiday?',
    deleteHint: 'It becomes an ordinary day, for visits and for hours.',
  },
};
