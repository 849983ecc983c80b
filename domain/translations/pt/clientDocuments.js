export default {
  refusals: {
    edited_before_sharing:
      'Foi alterado depois de o ter lido. Leia-o de novo antes de o partilhar.',
  },
  fieldNames: {
    sharedWithClient: 'Partilhado com o cliente',
  },
  insights: {
    outcomes: {
      awaiting: 'A aguardar confirmação',
    },
  },
  clientReports: {
    report: 'Resumo do cliente',
    title: 'Resumos de clientes',
    summary: 'O PDF mensal de cada local e o seu logótipo',
    alwaysIncluded:
      'O cliente vê cada visita com as horas reais, a presença e as tarefas, nunca o nome de um agente.',
    tickHint: 'Tudo o que se segue fica privado, exceto o que assinalar.',
    nothingToTick:
      'Não há relatórios, controlos, reclamações nem trabalhos extra para partilhar neste período.',
    clientSees: {
      reports: 'A partilha mostra o título, o texto e as fotos.',
      'quality-checks':
        'A partilha mostra a pontuação, as observações e as fotos.',
      requests:
        'A partilha mostra o texto, a foto e a correção, nunca os comentários.',
      interventions: 'A partilha junta a descrição à data e às horas.',
    },
    scannedCount_one: '{{count}} com etiqueta lida',
    scannedCount_other: '{{count}} com etiqueta lida',
    awaitingCount_one: '{{count}} visita por confirmar',
    awaitingCount_other: '{{count}} visitas por confirmar',
    sitesHint:
      'O ZIP tem um PDF por local, numa pasta por cliente. Abra um local para escolher o conteúdo.',
    shareZip: 'Partilhar tudo em ZIP',
    zipFile: 'Resumos de clientes (ZIP)',
    zipSummary: 'Um PDF por local, por cliente',
    zipTitle: 'Resumos de clientes {{month}}',
    progress: 'Locais prontos: {{done}} de {{total}}',
    noClient: 'Sem cliente',
    logo: {
      title: 'O seu logótipo',
      hint: 'É impresso junto ao nome da sua organização nos documentos para clientes.',
      choose: 'Escolher uma imagem',
      remove: 'Remover o logótipo',
      errors: {
        not_a_picture:
          'Este ficheiro não é uma imagem legível. Escolha um ficheiro PNG, JPEG ou WebP.',
      },
    },
    proof: 'Comprovativo de visita',
    internal: 'Documento interno. Não partilhado com o cliente.',
    plannedTime: 'Previsto',
    actualTime: 'Real',
    presence: 'Presença',
    crewSize: 'Pessoas',
    task: 'Tarefa',
    tasks: 'Tarefas',
    tasksDone: 'Tarefas realizadas',
    andMore: 'e mais {{number}}',
    complaints: 'Reclamações',
    reportedAt: 'Comunicada a {{day}}, {{time}}',
    resolvedAt: 'Resolvida a {{day}}, {{time}}',
    unresolved: 'Em tratamento',
    before: 'Antes',
    after: 'Depois',
  },
};
