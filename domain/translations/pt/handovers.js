export default {
  fieldErrors: {
    same_person: 'Escolha outra pessoa.',
    account_disabled: 'A conta desta pessoa está desativada.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'O seu trabalho foi transferido',
        body_one:
          '{{count}} atribuição sai do seu planeamento a partir de {{day}}.',
        body_other:
          '{{count}} atribuições saem do seu planeamento a partir de {{day}}.',
      },
      takenOver: {
        title: 'Fica com o trabalho de {{person}}',
        body_one: '{{count}} atribuição é sua a partir de {{day}}.',
        body_other: '{{count}} atribuições são suas a partir de {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Transferência',
      unavailabilities: 'Disponibilidade',
    },
  },
};
