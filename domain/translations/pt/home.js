export default {
  home: {
    goodMorning: 'Bom dia',
    goodAfternoon: 'Boa tarde',
    goodEvening: 'Boa noite',
    openMenu: 'Abrir o menu',
  },
};
