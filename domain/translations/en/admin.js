export default {
  erasure: {
    formerName: 'Former employee',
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
    confirmTitle: 'Erase the data of {{name}}?',
    confirmWarning:
      'This cannot be undone. Work that their phone has not sent yet will never arrive.',
    confirm: 'Erase for good',
    done: 'Data erased',
    title: 'My data',
  },
  refusals: {
    erased:
      'This person’s data was erased, so nothing of theirs can be changed.',
    last_manager:
      'The last active manager cannot be erased. Make someone else a manager first.',
  },
  fieldErrors: {
    erased: 'This person’s data was already erased.',
    team_archived: 'This team is archived.',
    too_common: 'Too many records hold this. Add a word.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Data deletion requested',
        body: 'For {{person}}. Complete it in Admin.',
      },
      deletionWithdrawn: {
        title: 'Deletion request withdrawn',
        body: 'The data of {{person}} stays.',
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
    print_one: 'Print or share the slip',
    print_other: 'Print or share the slips',
    shownOnce_one: 'This password is available only now, and lasts 7 days.',
    shownOnce_other: 'These passwords are available only now, and last 7 days.',
    resetTitle_one: 'New password for {{name}}?',
    resetTitle_other: 'New passwords for {{count}} people?',
    resetWarning_one:
      'The old password stops working, and they are signed out everywhere. Their unsent work is kept.',
    resetWarning_other: 'The slips that they were given before stop working.',
    reset: 'Reset',
    renew: 'New slips',
    lost: 'Slips lost or expired?',
  },
  admin: {
    saved: 'Saved',
    rename: 'Rename the organisation',
    renameHint: 'It heads every PDF and login slip.',
    timeZone: 'Time zone: {{zone}}',
    groups: {
      staff: 'Staff',
      work: 'Work',
      data: 'Data',
    },
    addOrImport: 'Add them one by one, or import a spreadsheet.',
    archiveHint:
      'Switch off to archive. It is no longer offered in forms; its history and anything already planned stay.',
    onePerLine: 'One per line',
    lineCount_one: '{{count}} line',
    lineCount_other: '{{count}} lines',
    views: {
      active: 'Active',
      archived: 'Archived',
      invited: 'Invited',
      disabled: 'Disabled',
      pending: 'Pending',
      done: 'Done',
    },
    states: {
      active: 'Active',
      invited: 'Invited',
      noRole: 'No role',
      disabled: 'Disabled',
      erased: 'Erased',
      archived: 'Archived',
      pending: 'Pending',
      done: 'Done',
    },
    people: {
      title: 'People',
      summary: 'Invitations, roles and passwords',
      one: 'Person',
      new: 'Invite a person',
      none: 'Nobody here yet',
      invite: 'Invite',
      loginHint: 'Leave it empty to make one from the name.',
      lastContact: 'Last contact',
      never: 'Never',
      noTeam: 'No team',
      lastManager:
        'This is the only active manager, so the account cannot be disabled or erased.',
      askedForDeletion: 'A request to delete this person’s data is waiting.',
      disableTitle: 'Disable {{name}}?',
      disableWarning:
        'They are signed out, and their coming visits show as “To cover”. You can enable the account again at any time.',
    },
    actions: {
      reset: {
        title: 'Reset password',
        hint: 'Makes a new login slip',
      },
      disable: {
        title: 'Disable account',
        hint: 'Stops sign-in and keeps everything',
      },
      enable: {
        title: 'Enable account',
        hint: 'Lets them sign in again',
      },
      erase: {
        title: 'Erase personal data',
        hint: 'For someone who has left for good',
      },
    },
    roleHints: {
      agent: 'Sees and does their own work.',
      supervisor: 'Runs the teams that you give them under Teams.',
      manager: 'Sees and manages the whole organisation.',
      none: 'Cannot sign in without a role.',
    },
    teams: {
      title: 'Teams',
      summary: 'Supervisors and their agents',
      one: 'Team',
      new: 'New team',
      none: 'No teams yet',
      unled: 'No supervisor',
      agentCount_one: '{{count}} agent',
      agentCount_other: '{{count}} agents',
      supervisorHint:
        'Without one, the team’s orders and requests go to the managers.',
      agentsHint: 'Adding an agent takes them out of their other team.',
    },
    sites: {
      title: 'Sites',
      summary: 'Clients, sectors, tasks and access',
      one: 'Site',
      new: 'New site',
      none: 'No sites yet',
      instructionsHint:
        'Door codes, keys, alarm. Agents see them only while they have work here.',
    },
    sectors: {
      title: 'Sectors',
      new: 'New sector',
      count_one: '{{count}} sector',
      count_other: '{{count}} sectors',
      taskCount_one: '{{count}} task',
      taskCount_other: '{{count}} tasks',
      noTasks: 'No task list',
      tasksHint: 'What agents tick off at each visit',
    },
    catalogue: {
      title: 'Supply catalogue',
      summary: 'What agents can order',
      one: 'Item',
      new: 'New item',
      none: 'The catalogue is empty',
      unitHint: 'What it is ordered by: roll, box, 5 L can…',
    },
    checklists: {
      title: 'Quality checklists',
      summary: 'What a quality check rates',
      one: 'Checklist',
      default: 'Default checklist',
      usesDefault: 'Uses the default checklist',
      useDefault: 'Use the default checklist',
      deleteWarning:
        'This site’s own checklist is deleted. Past checks stay as they are.',
      delete: 'Delete checklist',
      effect:
        'New quality checks start from these items. Past ones keep their own.',
      itemCount_one: '{{count}} item',
      itemCount_other: '{{count}} items',
    },
    deletions: {
      title: 'Deletion requests',
      summary: 'Erase the data of people who ask, or who have left',
      one: 'Leaver',
      new: 'Erase a leaver',
      none: 'No request is waiting',
    },
  },
  fieldNames: {
    displayName: 'Full name',
    role: 'Role',
    staffNumber: 'Staff number',
    phone: 'Phone',
    email: 'E-mail',
    active: 'In use',
    supervisorId: 'Supervisor',
    clientName: 'Client',
    addressText: 'Address',
    tasks: 'Task list',
    unit: 'Unit',
  },
  errorsByField: {
    staffNumber: {
      taken: 'Someone else has this staff number. Leading zeros do not count.',
    },
  },
};
