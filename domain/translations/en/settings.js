export default {
  settings: {
    display: 'Display',
    account: 'Account',
    themes: {
      system: 'Same as the device',
      light: 'Light',
      dark: 'Dark',
    },
    widgetsShown: '{{shown}} of {{total}}',
    widgetsHint:
      'Tick what Home shows, and set the order with the arrows. Your other devices follow.',
    moveUp: 'Move up: {{title}}',
    moveDown: 'Move down: {{title}}',
    restoreWidgets: 'Restore the usual layout',
    pinsHint:
      'Pinned items are tiles on Home, and come first in the More menu on a phone.',
    notificationsHint:
      'A category that is off sends no notifications, on any of your devices.',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed',
    otherDevicesSignOut:
      'You stay signed in here. Your other devices will ask for the new password.',
    about: 'About',
    organization: 'Organisation',
    signedInAs: 'Signed in as',
    timeZone: 'Time zone of the planning',
    server: 'Server',
    privacyPolicy: 'Privacy policy',
    missingPermission: {
      notifications:
        'This phone blocks the app’s notifications, so you get no alerts or reminders.',
      alarms:
        'Reminders can be up to an hour late. Allow “Alarms & reminders” to get them on time.',
    },
    whoHoldsData:
      'Your organisation keeps your data on this server. Ask a manager about it, or for help with the app.',
  },
  fieldNames: {
    theme: 'Appearance',
    dashboardWidgets: 'Home widgets',
    sidebarPins: 'Pinned items',
    notifyCategories: 'Notifications',
  },
};
