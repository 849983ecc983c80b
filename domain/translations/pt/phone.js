export default {
  notices: {
    reminder: {
      visit: {
        title: 'Visita às {{time}}',
        body: '{{site}}',
      },
      appointment: {
        title: 'Reunião às {{time}}',
        body: 'Com {{person}}',
      },
      clock: {
        title: 'O seu relógio continua a contar',
        body: '{{site}}: o fim estava previsto para as {{time}}.',
      },
    },
  },
  server: {
    title: 'Servidor',
    named: 'Servidor: {{host}}',
    why: 'A sua organização dá-lhe este endereço com o seu nome de utilizador.',
    address: 'Endereço do servidor',
    use: 'Usar este servidor',
  },
  fieldErrors: {
    not_an_address: 'Este não é o endereço de um servidor.',
    not_https: 'Use um endereço seguro, começado por https://.',
    no_server:
      'Nenhum servidor Tidyround responde aqui. Verifique o endereço e a sua ligação.',
  },
  errorFallback: {
    screen: 'Este ecrã teve um problema',
    workIsSafe:
      'O seu trabalho e os seus rascunhos estão guardados neste dispositivo.',
    start: 'O Tidyround não conseguiu abrir os seus dados',
    startHint:
      'Nada foi apagado. Liberte espaço ou reinicie este dispositivo e tente novamente.',
  },
  phoneChannels: {
    assignment: 'Agenda e visitas',
    intervention: 'Serviços e relógios a contar',
    quality: 'Controlos de qualidade',
    order: 'Encomendas de consumíveis',
    request: 'Pedidos',
    appointment: 'Reuniões',
  },
};
