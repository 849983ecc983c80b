export default {
  contracts: {
    plannedOfContract: '{{planned}} of {{contract}}',
    group: 'Pay and contracts',
    rules: 'Pay rules',
    rulesSummary: 'Night hours, the full-time week and travel',
    rulesHint:
      'Changes apply to every open month. Closed months keep their figures.',
    fullTimeHint:
      'A week’s time above this is overtime. Between a person’s contract and this, it is extra.',
    travelHint:
      'The time between two sites counts as travel when it is no longer than this.',
    weeklyHours: '{{time}} a week',
    noHours: 'No contract hours, so no time counts as extra.',
    addHours: 'New contract hours',
    mondayHint: 'Each week uses the hours in force on its Monday.',
    delete: 'Delete',
    deleteHint:
      'Delete this only if it was a mistake. The contract before it then applies again.',
    soldFor: '{{time}} a month for {{price}}',
    costPerHour: 'Costs {{cost}} an hour',
    noTerms:
      'Enter the hours and the price that you sold, to see this site’s margin. Only managers see them.',
    noTermsIn: 'No terms in {{month}}',
    addTerms: 'New terms',
    costHint: 'What one person’s hour costs you, charges included.',
    untilHint:
      'Leave it empty unless the contract ends. New terms replace these from their first day.',
    margin: 'Margin',
    margins: 'Margins',
    marginsSummary: 'Which contracts lose money',
    sold: 'Sold',
    price: 'Price',
    cost: 'Cost',
    workedAgainstSold: 'Worked against sold',
    workedOfSold: '{{worked}} worked, {{sold}} sold',
    priceAndCost: 'Price {{price}}, cost {{cost}}',
    marginAgainstSold: '{{margin}} vs {{sold}} as sold',
    sitesAtLoss: 'Sites at a loss',
    monthUnderWay:
      'This month is not over: the prices are for all of it, and the costs are those so far.',
    noMargins: 'No site has terms in this month',
    noMarginsHint:
      'Open a site, then enter the hours and the price that you sold in its set-up.',
    aboveContract: 'Above contract',
  },
  sync: {
    entities: {
      'work-contracts': 'Contract hours',
      'site-contracts': 'Contract terms',
      'payroll-periods': 'Month close',
      'payroll-approvals': 'Approval of hours',
    },
  },
  fieldNames: {
    nightStart: 'Night starts',
    nightEnd: 'Night ends',
    fullTimeWeeklyMin: 'Full-time week (hours)',
    travelGapMin: 'Longest travel gap (minutes)',
    currency: 'Currency',
    weeklyMin: 'Hours a week',
    soldMinPerMonth: 'Hours sold per month',
    monthlyPriceCents: 'Monthly price',
    hourlyCostCents: 'Hourly cost',
    from: 'From',
    until: 'Until',
    month: 'Month',
  },
  fieldErrors: {
    not_a_currency: 'Use a three-letter code, such as EUR.',
    same_as_start: 'The end must differ from the start.',
    not_a_month: 'Use a month such as 2027-02.',
    month_not_started: 'This month has not begun.',
    month_not_ended: 'This month has not ended.',
  },
  payroll: {
    categories: {
      workedMin: 'Worked',
      nightMin: 'Night',
      sundayMin: 'Sunday',
      holidayMin: 'Holiday',
      travelMin: 'Travel',
      extraMin: 'Extra',
      overtimeMin: 'Overtime',
      missedMin: 'Missed',
    },
    fileTitles: {
      payroll: 'Payroll {{month}}',
      weeks: 'Payroll by week {{month}}',
      timesheets: 'Timesheets {{month}}',
    },
    draftTitle: '{{title}} (Draft)',
    draft: 'Draft',
    final: 'Final',
    inMinutes: '{{label}} (min)',
    inHours: '{{label}} (h)',
    adjustedMonth: 'Adjustment for',
    adjustmentFor: 'Adjustment for {{month}}',
    timesheet: 'Timesheet',
    times: 'Times',
    total: 'Total',
    missedTime: '{{time}} missed',
    staffNumber: 'Staff number {{number}}',
    approved: 'Approved',
    notApproved: 'Not approved yet',
    byCategory: 'Hours by category',
    employeeSigns: 'Employee: date and signature',
    employerSigns: 'Employer: date and signature',
    none: 'No hours in this month',
    columns: {
      night: 'Night',
      sunday: 'Sunday',
      holiday: 'Holiday',
      travel: 'Travel',
      extra: 'Extra',
      overtime: 'Overtime',
      absent: 'Absent',
    },
    monthClose: 'Month close',
    stillOpen: '{{month}} is still open',
    states: {
      open: 'Open',
      closed: 'Closed',
    },
    stepTitle: '{{number}}. {{title}}',
    steps: {
      review: 'Review',
      approve: 'Approve',
      close: 'Close',
      send: 'Send',
    },
    entryCount_one: '{{count}} entry',
    entryCount_other: '{{count}} entries',
    missedCount_one: '{{count}} missed visit',
    missedCount_other: '{{count}} missed visits',
    silentCount_one: '{{count}} silent phone',
    silentCount_other: '{{count}} silent phones',
    silentSince: 'Phone silent since {{day}}',
    neverHeard: 'Phone never connected',
    silentHint:
      'Not heard from since their last visit, so they may hold work. Ask each person to open the app.',
    reviewHint:
      'Flagged entries and open clocks prevent the close. For a missed visit that was worked, enter its hours.',
    allReviewed: 'No flagged entry or missed visit',
    approvedOf_one: '{{approved}} of {{count}} person',
    approvedOf_other: '{{approved}} of {{count}} people',
    approveFor: 'Approve the month of {{name}}',
    approveCount_one: 'Approve {{count}} person',
    approveCount_other: 'Approve {{count}} people',
    approvedCount_one: '{{count}} person approved',
    approvedCount_other: '{{count}} people approved',
    readyCount_one:
      '{{count}} person has nothing to review. A later change takes the approval back.',
    readyCount_other:
      '{{count}} people have nothing to review. A later change takes a person’s approval back.',
    approveSingly_one:
      '{{count}} person has something to review. Approve them from the list once you have looked.',
    approveSingly_other:
      '{{count}} people have something to review. Approve each from the list once you have looked.',
    nobodyToApprove: 'You have nobody left to approve.',
    changedSinceApproval: 'Changed since approval',
    freezes: 'Freezes the figures',
    closedOn: 'Closed on {{day}}',
    closeMonth: 'Close {{month}}',
    confirmClose: 'Close the month',
    closeHint:
      'Its figures and files will no longer change. Work that arrives later shows in the next month, as an adjustment.',
    missedWarning_one:
      '{{count}} visit has no hours, and will count as missed.',
    missedWarning_other:
      '{{count}} visits have no hours, and will count as missed.',
    silentWarning_one: '{{count}} silent phone may still hold work.',
    silentWarning_other: '{{count}} silent phones may still hold work.',
    approvesRest_one: 'Closing also approves {{count}} person.',
    approvesRest_other: 'Closing also approves {{count}} people.',
    managerCloses: 'A manager closes the month once it has ended.',
    closedToast: 'Month closed',
    reopen: 'Reopen',
    reopenMonth: 'Reopen {{month}}',
    reopenHint:
      'The month is counted again, so files that you have sent may no longer match. Late work needs no reopening: it goes to the next month.',
    reopenedNote: 'Reopened by {{name}} ({{when}}): {{reason}}',
    reopenedToast: 'Month reopened',
    sendSummary: 'Payroll and client reports',
    exportDraft: 'Export draft',
    draftHint: 'This month is open, so its files say “Draft”.',
    files: {
      workbook: {
        title: 'Payroll file (Excel)',
        summary: 'By person, and by person and week',
      },
      byPerson: {
        title: 'By person (CSV)',
        summary: 'For payroll software',
      },
      byWeek: {
        title: 'By week (CSV)',
        summary: 'A row for each person and week',
      },
      timesheets: {
        title: 'Timesheets (PDF)',
        summary: 'A page for each person, to sign',
      },
    },
    fromMonth: 'From {{month}}',
    fromEarlierMonths: 'Earlier months',
    adjustmentLine: 'From {{month}}: {{amounts}}',
    adjustmentHint:
      'This changed after that month was closed, and counts with this one.',
    weekTime: 'Whole week with travel: {{time}}',
    weekTimeOfContract:
      'Whole week with travel: {{time}}, for a contract of {{contract}}',
  },
  refusals: {
    month_closed: 'This month is already closed.',
    earlier_month_open: 'Months close in order. Close the earlier one first.',
    later_month_closed:
      'A later month is already closed, so this one cannot be.',
    entries_to_review:
      'Some entries still need review. Accept or correct them first.',
    clocks_open:
      'A clock is still running or paused. It must be stopped or corrected first.',
    figures_changed:
      'These hours have just changed. Check them, then approve again.',
    month_open: 'This month is already open.',
    not_latest_closed: 'Only the latest closed month can be reopened.',
  },
  errorsByField: {
    weeklyMin: {
      invalid: 'Enter hours, such as 20 or 17.5.',
    },
    fullTimeWeeklyMin: {
      invalid: 'Enter hours, such as 35 or 37.5.',
    },
    soldMinPerMonth: {
      invalid: 'Enter hours, such as 85 or 86.5.',
    },
    travelGapMin: {
      invalid: 'Enter whole minutes, such as 30.',
    },
    monthlyPriceCents: {
      invalid: 'Enter an amount, such as 2125.50.',
    },
    hourlyCostCents: {
      invalid: 'Enter an amount, such as 21.50.',
    },
  },
};
