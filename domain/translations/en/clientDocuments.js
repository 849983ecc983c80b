export default {
  refusals: {
    edited_before_sharing:
      'It was edited after you read it. Read it again, then share it.',
  },
  fieldNames: {
    sharedWithClient: 'Shared with the client',
  },
  insights: {
    outcomes: {
      awaiting: 'Awaiting confirmation',
    },
  },
  clientReports: {
    report: 'Client report',
    title: 'Client reports',
    summary: 'Every site’s PDF for a month, and your logo',
    alwaysIncluded:
      'The client sees every visit with its real times, presence and tasks, and never an agent’s name.',
    tickHint: 'Everything below stays private unless you tick it.',
    nothingToTick:
      'This period has no report, check, complaint or extra work to share.',
    clientSees: {
      reports: 'Sharing shows the title, text and photos.',
      'quality-checks': 'Sharing shows the score, remarks and photos.',
      requests: 'Sharing shows the text, photo and rework, never the comments.',
      interventions: 'Sharing adds the description to the date and times.',
    },
    scannedCount_one: '{{count}} scanned',
    scannedCount_other: '{{count}} scanned',
    awaitingCount_one: '{{count}} visit to be confirmed',
    awaitingCount_other: '{{count}} visits to be confirmed',
    sitesHint:
      'The ZIP has a PDF for each site, in a folder for each client. Open a site to choose what goes in.',
    shareZip: 'Share all as a ZIP',
    zipFile: 'Client reports (ZIP)',
    zipSummary: 'A PDF for each site, by client',
    zipTitle: 'Client reports {{month}}',
    progress: 'Sites ready: {{done}} of {{total}}',
    noClient: 'No client',
    logo: {
      title: 'Your logo',
      hint: 'Printed beside your organisation’s name on documents for clients.',
      choose: 'Choose an image',
      remove: 'Remove the logo',
      errors: {
        not_a_picture:
          'This file is not an image that can be read. Choose a PNG, JPEG or WebP file.',
      },
    },
    proof: 'Proof of visit',
    internal: 'Internal document. Not shared with the client.',
    plannedTime: 'Planned',
    actualTime: 'Actual',
    presence: 'Presence',
    crewSize: 'People',
    task: 'Task',
    tasks: 'Tasks',
    tasksDone: 'Tasks done',
    andMore: 'and {{number}} more',
    complaints: 'Complaints',
    reportedAt: 'Reported on {{day}} at {{time}}',
    resolvedAt: 'Resolved on {{day}} at {{time}}',
    unresolved: 'Being dealt with',
    before: 'Before',
    after: 'After',
  },
};
