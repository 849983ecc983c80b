export default {
  erasure: {
    formerName: 'Antigo colaborador',
    mine: 'Eliminar os meus dados',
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
      requests: 'O texto e as fotografias dos pedidos',
      appointments: 'As notas e os resultados das reuniões',
    },
    stays: {
      title: 'O que fica, como «Antigo colaborador»',
      visits: 'As visitas, e as horas com o número de colaborador',
      work: 'Os relatórios, controlos de qualidade e encomendas',
    },
    erasedText: 'Texto apagado',
  },
  refusals: {
    erased:
      'Os dados desta pessoa foram apagados e já não podem ser alterados.',
    last_manager:
      'O último gestor ativo não pode ser apagado. Nomeie primeiro outro gestor.',
  },
  fieldErrors: {
    erased: 'Os dados desta pessoa já foram apagados.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Eliminação de dados pedida',
        body: 'Para {{person}}. Conclua-a em Administração.',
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
    password: 'Palavra-passe provisória',
    howTo:
      'Abra a aplicação Tidyround, ou este endereço num navegador. Inicie sessão no prazo de 7 dias e escolha a sua palavra-passe.',
  },
};
