export default {
  erasure: {
    formerName: 'Antigo colaborador',
    how: 'Faz o pedido e um gestor da sua organização apaga os seus dados. A sua conta funciona até lá.',
    ask: 'Pedir a eliminação',
    askTitle: 'Pedir a eliminação dos seus dados?',
    askWarning:
      'Depois de um gestor o concluir, deixa de poder iniciar sessão. Não é possível anular.',
    send: 'Enviar pedido',
    asked: 'Eliminação pedida',
    awaitsManager: 'A aguardar um gestor',
    askedOn: 'Pedida a {{day}}',
    goes: {
      title: 'O que é apagado',
      identity: 'Nome, utilizador, telefone e e-mail',
      signIns:
        'Palavra-passe, sessões, dispositivos, preferências e notificações',
      requests: 'O texto e as fotos dos pedidos',
      appointments: 'As notas e os resultados das reuniões',
      mentions:
        'Estes dados, onde quer que alguém os tenha escrito por inteiro',
    },
    stays: {
      title: 'O que fica, como «Antigo colaborador»',
      visits: 'As visitas, e as horas com o número de funcionário',
      work: 'Os relatórios, controlos de qualidade e encomendas',
    },
    erasedText: 'Texto apagado',
    confirmTitle: 'Apagar os dados de {{name}}?',
    confirmWarning:
      'Não é possível anular. O trabalho que o telemóvel ainda não enviou nunca chegará.',
    noStaffNumber:
      'Esta pessoa não tem número de funcionário. Se ainda tiver horas por pagar, atribua-lhe um primeiro: nada mais as identificará.',
    confirm: 'Apagar de vez',
    done: 'Dados apagados',
    title: 'Os meus dados',
    pendingCount_one: '{{count}} pedido de eliminação',
    pendingCount_other: '{{count}} pedidos de eliminação',
  },
  refusals: {
    erased:
      'Os dados desta pessoa foram apagados e já não podem ser alterados.',
    last_manager:
      'O último gestor ativo não pode ser apagado. Nomeie primeiro outro gestor.',
  },
  fieldErrors: {
    erased: 'Os dados desta pessoa já foram apagados.',
    team_archived: 'Esta equipa está arquivada.',
    too_common:
      'Demasiados registos contêm este texto. Acrescente uma palavra.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Eliminação de dados pedida',
        body: 'Para {{person}}. Conclua-a em Administração.',
      },
      deletionWithdrawn: {
        title: 'Pedido de eliminação retirado',
        body: 'Os dados de {{person}} mantêm-se.',
      },
    },
  },
  setup: {
    title: 'Prepare a sua organização',
    progress: '{{done}} de {{total}} passos concluídos',
    people: {
      title: 'Adicione o seu pessoal',
      hint: 'Cada pessoa recebe uma ficha de acesso',
    },
    sites: {
      title: 'Adicione os seus locais',
      hint: 'Com os clientes e setores',
    },
    catalogue: {
      title: 'Liste os seus consumíveis',
      hint: 'O que os agentes podem encomendar',
    },
    planning: {
      title: 'Planeie a primeira semana',
      hint: 'Quem limpa onde e quando',
    },
  },
  slips: {
    title_one: 'Ficha de acesso',
    title_other: 'Fichas de acesso',
    address: 'Endereço',
    login: 'Utilizador',
    password: 'Palavra-passe temporária',
    howTo:
      'No prazo de 7 dias, abra a aplicação Tidyround ou este endereço e toque em «Ler a minha ficha».',
    print_one: 'Imprimir ou partilhar',
    print_other: 'Imprimir ou partilhar',
    shownOnce_one: 'Esta palavra-passe só está disponível agora e dura 7 dias.',
    shownOnce_other:
      'Estas palavras-passe só estão disponíveis agora e duram 7 dias.',
    resetTitle_one: 'Nova palavra-passe para {{name}}?',
    resetTitle_other: 'Novas palavras-passe para {{count}} pessoas?',
    resetWarning_one:
      'A anterior deixa de funcionar e todas as sessões terminam. O trabalho por enviar mantém-se.',
    resetWarning_other: 'As fichas entregues antes deixam de funcionar.',
    reset: 'Repor',
    renew: 'Renovar',
    lost: 'Fichas perdidas ou expiradas?',
  },
  admin: {
    saved: 'Guardado',
    rename: 'Mudar o nome da organização',
    renameHint: 'Aparece no topo dos PDF e das fichas de acesso.',
    timeZone: 'Fuso horário: {{zone}}',
    groups: {
      staff: 'Colaboradores',
      work: 'Atividade',
      data: 'Dados',
    },
    addOrImport: 'Adicione-os um a um ou importe uma folha.',
    archiveHint:
      'Desative para arquivar. Deixa de aparecer nos formulários; o histórico e o que já está previsto mantêm-se.',
    onePerLine: 'Uma entrada por linha',
    lineCount_one: '{{count}} linha',
    lineCount_other: '{{count}} linhas',
    views: {
      active: 'Ativos',
      archived: 'Arquivados',
      invited: 'Convidados',
      disabled: 'Desativados',
      pending: 'Pendentes',
      done: 'Concluídos',
    },
    states: {
      active: 'Ativo',
      invited: 'Convidado',
      noRole: 'Sem função',
      disabled: 'Desativado',
      erased: 'Apagado',
      archived: 'Arquivado',
      pending: 'Pendente',
      done: 'Concluído',
    },
    people: {
      title: 'Pessoal',
      summary: 'Convites, funções e palavras-passe',
      one: 'Pessoa',
      new: 'Convidar uma pessoa',
      none: 'Ainda não há ninguém',
      invite: 'Convidar',
      loginHint: 'Deixe em branco para o criar a partir do nome.',
      lastContact: 'Último contacto',
      never: 'Nunca',
      noTeam: 'Sem equipa',
      lastManager:
        'É o único gestor ativo: a conta não pode ser desativada nem apagada.',
      askedForDeletion:
        'Há um pedido pendente para eliminar os dados desta pessoa.',
      disableTitle: 'Desativar {{name}}?',
      disableWarning:
        'A sessão termina e as próximas visitas ficam por cobrir. Pode reativar a conta a qualquer momento.',
      sharesNumber: 'Mesmo número',
      sharesNumberWith:
        '{{name}} tem o mesmo número. Altere um deles para que os salários não se confundam.',
    },
    actions: {
      reset: {
        title: 'Repor a palavra-passe',
        hint: 'Cria uma nova ficha de acesso',
      },
      disable: {
        title: 'Desativar a conta',
        hint: 'Impede o acesso e mantém tudo',
      },
      enable: {
        title: 'Reativar a conta',
        hint: 'Volta a permitir o acesso',
      },
      erase: {
        title: 'Apagar os dados pessoais',
        hint: 'Para uma saída definitiva',
      },
    },
    roleHints: {
      agent: 'Vê e faz o seu próprio trabalho.',
      supervisor: 'Dirige as equipas que lhe atribuir em Equipas.',
      manager: 'Vê e gere toda a organização.',
      none: 'Não pode iniciar sessão sem uma função.',
    },
    teams: {
      title: 'Equipas',
      summary: 'Os supervisores e os seus agentes',
      one: 'Equipa',
      new: 'Nova equipa',
      none: 'Ainda não há equipas',
      unled: 'Sem supervisor',
      agentCount_one: '{{count}} agente',
      agentCount_other: '{{count}} agentes',
      supervisorHint:
        'Se não houver, as encomendas e os pedidos da equipa vão para os gestores.',
      agentsHint: 'Ao adicionar um agente, este sai da outra equipa.',
      archivedWithAgents:
        'Os agentes ficam nesta equipa até serem transferidos.',
    },
    sites: {
      title: 'Locais',
      summary: 'Clientes, setores, tarefas e acesso',
      one: 'Local',
      new: 'Novo local',
      none: 'Ainda não há locais',
      instructionsHint:
        'Códigos, chaves, alarme. Os agentes só os veem enquanto têm trabalho aqui.',
    },
    sectors: {
      title: 'Setores',
      new: 'Novo setor',
      count_one: '{{count}} setor',
      count_other: '{{count}} setores',
      taskCount_one: '{{count}} tarefa',
      taskCount_other: '{{count}} tarefas',
      noTasks: 'Sem tarefas',
      tasksHint: 'O que os agentes assinalam em cada visita',
    },
    catalogue: {
      title: 'Consumíveis',
      summary: 'O que os agentes podem encomendar',
      one: 'Artigo',
      new: 'Novo artigo',
      none: 'O catálogo está vazio',
      unitHint: 'Como se encomenda: rolo, caixa, bidão de 5 L…',
    },
    checklists: {
      title: 'Listas de controlo',
      summary: 'O que um controlo de qualidade avalia',
      one: 'Lista de controlo',
      default: 'Lista predefinida',
      usesDefault: 'Usa a lista predefinida',
      useDefault: 'Usar a lista predefinida',
      deleteWarning:
        'A lista própria deste local é eliminada. Os controlos anteriores não mudam.',
      delete: 'Eliminar a lista',
      effect:
        'Os novos controlos partem destes pontos. Os anteriores mantêm os seus.',
      itemCount_one: '{{count}} ponto',
      itemCount_other: '{{count}} pontos',
    },
    deletions: {
      title: 'Eliminações',
      summary: 'Apague os dados a pedido ou após uma saída',
      one: 'Saída',
      new: 'Apagar após uma saída',
      none: 'Não há pedidos pendentes',
    },
    duplicateName: '«{{name}}» já existe.',
    duplicateArchivedName: '«{{name}}» já existe no arquivo.',
  },
  fieldNames: {
    displayName: 'Nome completo',
    role: 'Função',
    staffNumber: 'Número de funcionário',
    phone: 'Telefone',
    email: 'E-mail',
    active: 'Em uso',
    supervisorId: 'Supervisor',
    clientName: 'Cliente',
    addressText: 'Morada',
    tasks: 'Lista de tarefas',
    unit: 'Unidade',
  },
  errorsByField: {
    staffNumber: {
      taken: 'Outra pessoa já tem este número. Os zeros à esquerda não contam.',
    },
  },
  mentions: {
    title: 'Outras menções',
    summary: 'Retirar o nome próprio ou a alcunha de uma pessoa apagada',
    hint: 'A eliminação substitui o nome completo, o utilizador, o e-mail e o telefone. Procure aqui o que ainda identifica a pessoa, também nos históricos.',
    word: 'Nome, alcunha ou outras palavras',
    none: 'Nenhum registo contém estas palavras',
    choose: 'Assinale os que se referem à pessoa',
    replaceIn_one: 'Substituir em {{count}} registo',
    replaceIn_other: 'Substituir em {{count}} registos',
    confirmTitle: 'Substituir «{{text}}»?',
    confirmMessage:
      'Passa a «$t(erasure.formerName)» nos registos assinalados e nos seus históricos. Não é possível anular.',
    replace: 'Substituir de vez',
    replaced_one: 'Substituído em {{count}} registo',
    replaced_other: 'Substituído em {{count}} registos',
  },
};
