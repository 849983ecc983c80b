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
};
