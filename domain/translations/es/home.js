export default {
  home: {
    goodMorning: 'Buenos días',
    goodAfternoon: 'Buenas tardes',
    goodEvening: 'Buenas noches',
    openMenu: 'Abrir el menú',
  },
};
