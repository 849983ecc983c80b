export default {
  fieldNames: {
    inspectEveryDays: 'Días entre controles',
    signature: 'Firma del cliente',
  },
  fieldErrors: {
    not_drawn: 'Primero hay que firmar en el recuadro.',
    not_a_drawing:
      'Esta firma no se puede leer. Hay que borrarla y firmar de nuevo.',
    too_detailed:
      'Esta firma tiene demasiados trazos. Hay que borrarla y firmar de nuevo.',
    signed_and_declined: 'El cliente firma o se niega, pero no ambas cosas.',
  },
  refusals: {
    check_signed: 'El cliente ya ha firmado este control.',
  },
  inspections: {
    title: 'Frecuencia de los controles',
    checks: 'Controles',
    due: 'Pendientes {{number}}',
    search: 'Buscar centros',
    never: 'Nunca controlado',
    every_one: 'Todos los días',
    every_other: 'Cada {{count}} días',
    lastOn: 'Último el {{day}}',
    nextDue: 'Próximo el {{day}}',
    none: 'Ningún centro pendiente',
    noneHint: 'Un centro aparece aquí una semana antes de su próximo control.',
    unscheduled: 'Indique cada cuánto se controla este centro',
    intervalHint: 'De 1 a {{max}}. Déjelo vacío para no programar nada.',
    saved: 'Frecuencia guardada',
  },
  signatures: {
    ask: 'Pedir la firma al cliente',
    askAgain: 'Pedir la firma de nuevo',
    name: 'Nombre de quien firma',
    signHere: 'Firme con el dedo',
    sign: 'Firmar',
    signed: 'Firmado',
    declined: 'No quiso firmar',
    editedSince: 'Modificado tras la firma',
    signedVersion: 'Versión firmada',
  },
};
