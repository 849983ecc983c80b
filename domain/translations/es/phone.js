export default {
  notices: {
    reminder: {
      visit: {
        title: 'Visita a las {{time}}',
        body: '{{site}}',
      },
      appointment: {
        title: 'Cita a las {{time}}',
        body: 'Con {{person}}',
      },
      clock: {
        title: 'Su reloj sigue en marcha',
        body: '{{site}}: el fin estaba previsto a las {{time}}.',
      },
    },
  },
  server: {
    title: 'Servidor',
    named: 'Servidor: {{host}}',
    why: 'Su organización le da esta dirección junto con su usuario.',
    address: 'Dirección del servidor',
    use: 'Usar este servidor',
  },
  fieldErrors: {
    not_an_address: 'Esta no es la dirección de un servidor.',
    not_https: 'Use una dirección segura, que empiece por https://.',
    no_server:
      'Ningún servidor de Tidyround responde aquí. Compruebe la dirección y su conexión.',
  },
  errorFallback: {
    screen: 'Esta pantalla ha tenido un problema',
    workIsSafe:
      'Su trabajo y sus borradores están a salvo en este dispositivo.',
    start: 'Tidyround no ha podido abrir sus datos',
    startHint:
      'No se ha borrado nada. Libere espacio o reinicie este dispositivo y vuelva a intentarlo.',
  },
  phoneChannels: {
    assignment: 'Agenda y visitas',
    intervention: 'Servicios y relojes en marcha',
    quality: 'Controles de calidad',
    order: 'Pedidos de suministros',
    request: 'Solicitudes',
    appointment: 'Citas',
  },
};
