export default {
  refusals: {
    intervention_done: 'Este serviço já está concluído.',
    intervention_cancelled: 'Este serviço foi cancelado.',
    intervention_moved: 'O estado do serviço não o permite.',
  },
  fieldErrors: {
    not_a_visit_day: 'A atribuição não tem visita nesse dia.',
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
};
