export default {
  fieldNames: {
    inspectEveryDays: 'Dias entre controlos',
    signature: 'Assinatura do cliente',
  },
  fieldErrors: {
    not_drawn: 'Assine primeiro na caixa.',
    not_a_drawing:
      'Não é possível ler esta assinatura. Apague-a e assine de novo.',
    too_detailed:
      'Esta assinatura tem demasiados traços. Apague-a e assine de novo.',
    signed_and_declined: 'O cliente assina ou recusa, mas não as duas coisas.',
  },
  refusals: {
    check_signed: 'O cliente já assinou este controlo.',
  },
};
