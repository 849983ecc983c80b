export default {
  requests: {
    types: {
      complaint: 'Reclamação de cliente',
    },
  },
  fieldNames: {
    complainant: 'Quem reclamou',
    dueOn: 'Corrigir até',
    needsAction: 'Requer ação',
    handled: 'Tratado',
  },
  fieldErrors: {
    not_an_incident: 'Só um incidente ou uma reclamação pode ter uma correção.',
    not_startable:
      'Só pode cancelar uma visita enquanto a puder iniciar. Fale com o seu supervisor.',
    photo_or_reason:
      'Tire uma foto do resultado ou indique abaixo porque não há nenhuma.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Um relatório requer ação',
        body: '{{person}} comunicou um problema.',
      },
      actionNeededAtSite: {
        title: 'Um relatório requer ação',
        body: '{{person}} · {{site}}',
      },
    },
  },
  complaints: {
    complaint: 'Reclamação',
    complaints: 'Reclamações',
    new: 'Nova reclamação',
    log: 'Registar uma reclamação de cliente',
    fromIncident: 'Converter em reclamação de cliente',
    logHint: 'Defina uma data, planeie a correção e prove o resultado',
    complainantHint: 'Um nome ou um cargo',
    save: 'Guardar reclamação',
    saved: 'Reclamação guardada',
    resolved: 'Reclamação resolvida',
    close: 'Fechar reclamação',
    from: 'De: {{name}}',
    previousText: 'Texto anterior: {{text}}',
    overdue: 'Em atraso',
    overdueTitle: 'Reclamações em atraso',
    overdueCount_one: '{{count}} em atraso',
    overdueCount_other: '{{count}} em atraso',
    open: 'Reclamações abertas',
    fixedIn: 'Corrigida em {{duration}}',
    lastFixedIn: 'A última foi corrigida em {{duration}}',
    shareProof: 'Partilhar a prova',
    shareQuestion: 'Mostrar isto ao cliente?',
    shareHint:
      'O cliente verá a reclamação, a correção e as fotos que deixar ativadas. Os comentários e os nomes dos agentes continuam privados.',
  },
  rework: {
    complete: 'Concluir a correção',
    photoHint:
      'Tire uma foto do resultado para mostrar que o problema está resolvido.',
    reason: 'Sem foto? Diga porquê',
    reportTitle: 'Após a correção',
    saved: 'Correção guardada',
    beforeAndAfter: 'Antes e depois',
    before: 'Antes',
    after: 'Depois',
    noPhoto: 'Sem foto',
  },
  reportActions: {
    hint: 'O seu supervisor é avisado',
    count_one: '{{count}} relatório requer ação',
    count_other: '{{count}} relatórios requerem ação',
    waiting: 'Requer ação e ainda não foi tratado.',
    handle: 'Marcar como tratado',
    reopen: 'Reabrir',
    cannotGetIn: 'Não consigo entrar',
    cancelVisit: 'Cancelar também esta visita',
    cancelVisitHint: 'Não é registado tempo. O título é o motivo.',
  },
};
