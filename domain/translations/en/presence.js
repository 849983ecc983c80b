export default {
  presence: {
    scanToStart: 'Scan to start',
    scanTitle: 'Scan the site label',
    scanHint: 'Point the camera at the label.',
    scanAnd: {
      complete: 'Scan and complete',
      finish: 'Scan and finish',
    },
    withoutScan: {
      start: 'Start without scanning',
      complete: 'Complete without scanning',
      finish: 'Finish without scanning',
    },
    typeCode: 'Type the code',
    code: 'Site code',
    codeHint: 'The 10 characters under the QR code.',
    notALabel: 'This is not the label of one of your sites.',
    otherSite: 'This is the label of {{name}}.',
    nothingToScan: 'There is nothing to scan for this work now.',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    cameraErrors: {
      denied: 'Tidyround is not allowed to use the camera.',
      unavailable: 'The camera is not available.',
    },
    kinds: {
      scanned: 'Scanned',
      declared: 'Declared',
      entered: 'Entered by the office',
    },
    labels: {
      title: 'Site labels',
      action: 'Label',
      explanation:
        'Put the label up at the site. Agents scan it to prove that they were there. No position or photo is taken.',
      howTo: 'Scan it or type the code in Tidyround.',
      print_one: 'Print the label',
      print_other: 'Print {{count}} labels',
      several: 'Labels for several sites',
      replace: 'Replace the code',
      replaceAndPrint: 'Replace and print',
      replaceWarning:
        'The old label stops counting now. Put the new one up in its place.',
      allSites: 'All sites',
      noCodeYet: 'No code yet',
      noSites: 'Add a site to print its label.',
    },
  },
  hours: { flags: { not_scanned: 'Not scanned' } },
  fieldErrors: {
    wrong_site_code: 'This is not the code of this site. Check each character.',
    no_site_code: 'A site has no code yet.',
  },
};
