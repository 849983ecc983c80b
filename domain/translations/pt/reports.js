export default {
  fieldNames: {
    title: 'Título',
    body: 'O que aconteceu',
  },
  reports: {
    report: 'Relatório',
    new: 'Novo relatório',
    edit: 'Editar o relatório',
    save: 'Guardar relatório',
    saved: 'Relatório guardado',
    author: 'Autor',
    search: 'Pesquisar relatórios',
    none: 'Ainda não há relatórios',
    noneHint: 'Registe o que encontrar no local, com fotos. Funciona sem rede.',
  },
  pdf: {
    page: 'Página {{page}} de {{pages}}',
    missingGlyphs:
      '{{mark}} substitui um carácter que não pode ser impresso aqui. A aplicação mostra o texto completo.',
    address: 'Morada',
    client: 'Cliente',
    share: 'Partilhar PDF',
  },
};
