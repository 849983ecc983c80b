export default {
  refusals: {
    intervention_done: 'Este serviço já está concluído.',
    intervention_cancelled: 'Este serviço foi cancelado.',
    intervention_moved: 'O estado do serviço não o permite.',
  },
  fieldErrors: {
    work_begun: 'Não pode ser alterado depois de o trabalho começar.',
    too_early: 'Faltam mais de 24 horas para a visita.',
    before_start: 'O fim não pode ser anterior ao início.',
    in_future: 'Esta hora ainda não chegou.',
    over_a_day: 'Um registo dura no máximo 24 horas.',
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
      pausedByLead: {
        title: 'O seu tempo foi posto em pausa',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      resumedByLead: {
        title: 'O seu tempo foi retomado',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      stoppedByLead: {
        title: 'O seu tempo foi parado',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      offCrew: {
        title: 'Trabalho de uma pessoa que já não está atribuída',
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
      reworkDone: {
        title: 'Correção concluída',
        body: '{{person}} · {{site}}',
      },
      changed: {
        title: 'Serviço alterado',
        body: '{{site}} · {{day}}',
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
      stopClocks: 'Parar os relógios',
    },
    taken: {
      stopClocks: 'Relógios parados',
      start: 'Serviço iniciado',
      pause: 'Pausa registada',
      resume: 'Serviço retomado',
      complete: 'Serviço concluído',
      finish: 'O seu tempo ficou registado',
    },
    confirmations: {
      start: { title: 'Iniciar em nome dos agentes?', confirm: 'Sim, iniciar' },
      pause: { title: 'Pausar o tempo da equipa?', confirm: 'Sim, pausar' },
      complete: { title: 'Concluir este serviço?', confirm: 'Sim, concluir' },
      finish: { title: 'Fechar o seu tempo agora?', confirm: 'Sim, fechar' },
      stopClocks: { title: 'Parar os relógios?', confirm: 'Sim, parar' },
    },
    pausesClocks:
      'O tempo de {{names}} fica em pausa e é assinalado para revisão. A equipa é avisada.',
    replacesLeadStop:
      'Outra pessoa parou o seu tempo. Passará a contar até agora: confirme só se continuou a trabalhar.',
    leadInterruptions: {
      pause:
        '{{name}} pôs o seu tempo em pausa ({{when}}). Retome quando voltar ao trabalho.',
      stop: '{{name}} parou o seu tempo ({{when}}). Se ainda está a trabalhar, feche o seu tempo ao sair.',
    },
    lateStartHint:
      'Este serviço está fechado, mas ainda pode registar o seu tempo.',
    noOwnTime: 'Não registou tempo',
    countedElsewhere: 'Já contado noutro trabalho à mesma hora: {{time}}.',
    acceptedBy: 'Aceite por {{name}} ({{when}})',
    startForCrewHint:
      'Muda o estado, mas não regista tempo: cada agente inicia o seu. Um trabalho iniciado já não pode ser replaneado.',
    unticked_one: '{{count}} tarefa por assinalar.',
    unticked_other: '{{count}} tarefas por assinalar.',
    allTicked: 'Todas as tarefas estão assinaladas.',
    othersGoOn:
      'Ainda a trabalhar: {{names}}. Cada pessoa fecha o seu próprio tempo.',
    stopsClocks: 'O tempo de {{names}} será parado e ficará para rever.',
    handover: {
      title: 'O seu tempo está a contar noutro serviço',
      pause: 'Pausar e iniciar aqui',
      complete: 'Concluir e iniciar aqui',
      finish: 'Fechar o meu tempo e iniciar aqui',
    },
    intervention: 'Serviço',
    counts: {
      in_progress: '{{total}} em curso',
      paused: '{{total}} em pausa',
      planned: '{{total}} por fazer',
    },
    open: 'Em aberto',
    search: 'Local, agente ou descrição',
    none: 'Ainda não há serviços',
    noneOpen: 'Nada em aberto',
    noneHint:
      'As visitas aparecem aqui depois de iniciadas. Para um imprevisto, adicione um serviço pontual.',
    adHoc: 'Serviço pontual',
    new: 'Novo serviço pontual',
    edit: 'Editar serviço',
    saved: 'Serviço guardado',
    startNow: 'Iniciar agora',
    myself: 'Eu',
    descriptionHint: 'O que é preciso fazer?',
    dueDate: 'Prazo',
    due: 'Prazo: {{day}}',
    overdue: 'Em atraso',
    olderOffline: 'Os tempos e relatórios antigos precisam de ligação.',
    cancelledFor: 'Cancelado: {{reason}}',
    finishHint:
      'Este serviço está fechado, mas o seu tempo continua aberto. Feche-o quando sair.',
    cancel: 'Cancelar serviço',
    cancelQuestion: 'Qual o motivo do cancelamento?',
    reasons: {
      noAccess: 'Sem acesso ao local',
      siteClosed: 'Local fechado',
      clientAsked: 'A pedido do cliente',
      noEquipment: 'Falta de equipamento',
    },
    openVisit: 'Ver a atribuição',
    checkWork: 'Novo controlo de qualidade',
    rework: 'Correção após um controlo de qualidade',
    tasksDone: '{{done}} de {{total}}',
    notTicked: 'Por assinalar',
    timeline: 'Cronologia',
    events: {
      created: 'Criado',
      start: 'Iniciado',
      pause: 'Pausa',
      resume: 'Retomado',
      stop: 'Tempo fechado',
      done: 'Concluído',
      cancelled: 'Cancelado',
    },
    addReport: 'Adicionar relatório',
    crewTime: 'Tempo por pessoa',
    formTitle: 'Serviço pontual',
  },
  fieldNames: {
    doneTasks: 'Tarefas',
  },
};
