export default {
  fieldNames: {
    title: 'Título',
    body: 'O que aconteceu',
    interventionId: 'Serviço associado',
  },
  reports: {
    report: 'Relatório',
    new: 'Novo relatório',
    edit: 'Editar o relatório',
    save: 'Guardar relatório',
    saved: 'Relatório guardado',
    unfinished: 'Relatório por terminar',
    bodyHint: 'O que encontrou e o que fez?',
    author: 'Autor',
    search: 'Pesquisar relatórios',
    none: 'Ainda não há relatórios',
    noneHint: 'Registe o que encontrar no local, com fotos. Funciona sem rede.',
    notLinked: 'Nenhum serviço',
    linkElsewhere: 'Um serviço que não está neste dispositivo',
    suggestions: {
      done: 'Trabalho concluído',
      damage: 'Dano detetado',
      leak: 'Fuga de água',
      noAccess: 'Sem acesso',
      supplies: 'Faltam consumíveis',
    },
    flagged: 'A rever',
    flags: {
      off_crew:
        'O autor já tinha sido retirado deste trabalho quando o relatório chegou.',
      cancelled:
        'Este trabalho tinha sido cancelado quando o relatório chegou.',
    },
    earlierVersions: 'Versões anteriores',
    replacedAt: 'Substituída: {{when}}',
    edited: 'Editado',
  },
  pdf: {
    page: 'Página {{page}} de {{pages}}',
    missingGlyphs:
      '{{mark}} substitui um carácter que não pode ser impresso aqui. A aplicação mostra o texto completo.',
    address: 'Morada',
    client: 'Cliente',
    share: 'Partilhar PDF',
  },
  notices: {
    intervention: {
      reportFlagged: {
        title: 'Relatório a rever',
        body: '{{person}} fez um relatório em {{site}}, onde a sua presença já não estava prevista ({{day}}).',
      },
    },
  },
};
