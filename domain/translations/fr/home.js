export default {
  home: {
    goodMorning: 'Bonjour',
    goodAfternoon: 'Bonjour',
    goodEvening: 'Bonsoir',
    openMenu: 'Ouvrir le menu',
  },
};
