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
};
