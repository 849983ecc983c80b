export default {
  erasure: {
    formerName: 'Former employee',
    mine: 'Delete my data',
    how: 'You ask, and a manager of your organisation erases your data. Your account works until then.',
    ask: 'Request data deletion',
    askTitle: 'Ask for your data to be deleted?',
    askWarning:
      'Once a manager has done it, you can no longer sign in. It cannot be undone.',
    send: 'Send request',
    asked: 'Deletion requested',
    awaitsManager: 'Waiting for a manager',
    askedOn: 'Requested on {{day}}',
    goes: {
      title: 'What is erased',
      identity: 'Name, username, phone and e-mail',
      signIns: 'Password, sign-ins, devices, preferences and notifications',
      requests: 'The text and photos of requests',
      appointments: 'The notes and outcomes of appointments',
    },
    stays: {
      title: 'What stays, under “Former employee”',
      visits: 'Visits, and hours with the staff number',
      work: 'Reports, quality checks and orders',
    },
    erasedText: 'Text erased',
  },
  refusals: {
    erased:
      'This person’s data was erased, so nothing of theirs can be changed.',
    last_manager:
      'The last active manager cannot be erased. Make someone else a manager first.',
  },
  fieldErrors: {
    erased: 'This person’s data was already erased.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Data deletion requested',
        body: 'For {{person}}. Complete it in Admin.',
      },
    },
  },
  setup: {
    title: 'Set up your organisation',
    progress: '{{done}} of {{total}} steps done',
    people: {
      title: 'Add your people',
      hint: 'Each gets a login slip',
    },
    sites: {
      title: 'Add your sites',
      hint: 'With their clients and sectors',
    },
    catalogue: {
      title: 'List your supplies',
      hint: 'What agents can order',
    },
    planning: {
      title: 'Plan the first week',
      hint: 'Who cleans where, and when',
    },
  },
  slips: {
    title_one: 'Login slip',
    title_other: 'Login slips',
    address: 'Address',
    login: 'Username',
    password: 'Temporary password',
    howTo:
      'Open the Tidyround app, or this address in a browser. Sign in within 7 days, then choose your own password.',
  },
};
