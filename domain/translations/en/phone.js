export default {
  notices: {
    reminder: {
      visit: {
        title: 'Visit at {{time}}',
        body: '{{site}}',
      },
      appointment: {
        title: 'Appointment at {{time}}',
        body: 'With {{person}}',
      },
      clock: {
        title: 'Your clock is still running',
        body: '{{site}} was planned to end at {{time}}.',
      },
    },
  },
  server: {
    title: 'Server',
    named: 'Server: {{host}}',
    why: 'Your organisation gives you this address with your username.',
    address: 'Server address',
    use: 'Use this server',
  },
  fieldErrors: {
    not_an_address: 'This is not a server’s address.',
    not_https: 'Use a secure address, starting with https://.',
    no_server:
      'No Tidyround server answers here. Check the address and your connection.',
  },
  errorFallback: {
    screen: 'This screen ran into a problem',
    workIsSafe: 'Your work and your drafts are safe on this device.',
    start: 'Tidyround could not open its data',
    startHint:
      'Nothing was deleted. Free some space or restart this device, then try again.',
  },
  phoneChannels: {
    assignment: 'Planning and visits',
    intervention: 'Interventions and running clocks',
    quality: 'Quality checks',
    order: 'Supply orders',
    request: 'Requests',
    appointment: 'Appointments',
  },
};
