export default {
  refusals: {
    intervention_done: 'Este serviço já está concluído.',
    intervention_cancelled: 'Este serviço foi cancelado.',
    intervention_moved: 'O estado do serviço não o permite.',
  },
  fieldErrors: {
    work_begun: 'Não pode ser alterado depois de o trabalho começar.',
  },
  notices: {
    intervention: {
      given: {
        title: 'Novo serviço pontual',
        body: '{{site}} · para {{day}}',
      },
      withdrawn: {
        title: 'Foi-lhe retirado um serviço',
        body: '{{site}} · {{day}}',
      },
      cancelled: {
        title: 'Serviço cancelado',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      flagged: {
        title: 'Horas a rever',
        body: '{{person}} · {{site}} · {{day}}',
      },
      corrected: {
        title: 'As suas horas foram corrigidas',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      several: {
        title: 'Os seus serviços mudaram',
        body: '{{count}} serviços são novos ou foram alterados.',
      },
    },
  },
  interventions: {
    statuses: {
      planned: 'Planeado',
      in_progress: 'Em curso',
      paused: 'Em pausa',
      done: 'Concluído',
      cancelled: 'Cancelado',
    },
    steps: {
      start: 'Iniciar serviço',
      pause: 'Pausar',
      resume: 'Retomar',
      complete: 'Concluir',
      finish: 'Fechar o meu tempo',
    },
    taken: {
      start: 'Serviço iniciado',
      pause: 'Pausa registada',
      resume: 'Serviço retomado',
      complete: 'Serviço concluído',
      finish: 'O seu tempo ficou registado',
    },
    completeQuestion: 'Concluir este serviço?',
    completeConfirm: 'Sim, concluir',
    unticked_one: '{{count}} tarefa por assinalar:',
    unticked_other: '{{count}} tarefas por assinalar:',
    allTicked: 'Todas as tarefas estão assinaladas.',
    othersGoOn:
      'Ainda a trabalhar: {{names}}. Cada pessoa fecha o seu próprio tempo.',
    stopsClocks: 'O tempo de {{names}} será parado e ficará para rever.',
    handover: {
      title: 'O seu tempo está a contar noutro serviço',
      pause: 'Pausar e começar aqui',
      complete: 'Concluir e começar aqui',
      finish: 'Fechar o meu tempo e começar aqui',
    },
  },
};
