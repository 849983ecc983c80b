export default {
  refusals: {
    already_covered: 'لم تعد هذه الزيارات بحاجة إلى بديل.',
    cover_answered: 'سبق أن أجبت. اتصل بمشرفك لتغيير إجابتك.',
  },
  notices: {
    assignment: {
      coverAsked: {
        title: 'هل يمكنك العمل بديلًا؟',
        body_zero:
          '{{count}} زيارات. الأولى: {{site}}، {{day}}، {{start}}–{{end}}',
        body_one: '{{site}}، {{day}}، {{start}}–{{end}}',
        body_two: 'زيارتان. الأولى: {{site}}، {{day}}، {{start}}–{{end}}',
        body_few:
          '{{count}} زيارات. الأولى: {{site}}، {{day}}، {{start}}–{{end}}',
        body_many:
          '{{count}} زيارة. الأولى: {{site}}، {{day}}، {{start}}–{{end}}',
        body_other:
          '{{count}} زيارة. الأولى: {{site}}، {{day}}، {{start}}–{{end}}',
      },
      coverAccepted: {
        title: 'موافقة من {{person}} على العمل بديلًا',
        body_zero: '{{count}} زيارات. الأولى: {{site}}، {{day}}',
        body_one: '{{site}} · {{day}}، {{start}}–{{end}}',
        body_two: 'زيارتان. الأولى: {{site}}، {{day}}',
        body_few: '{{count}} زيارات. الأولى: {{site}}، {{day}}',
        body_many: '{{count}} زيارة. الأولى: {{site}}، {{day}}',
        body_other: '{{count}} زيارة. الأولى: {{site}}، {{day}}',
      },
      coverDeclined: {
        title: 'يتعذر على {{person}} العمل بديلًا',
        body_zero:
          '{{count}} زيارات بحاجة إلى بديل مجددًا. الأولى: {{site}}، {{day}}',
        body_one: 'بحاجة إلى بديل مجددًا: {{site}} · {{day}}، {{start}}–{{end}}',
        body_two: 'زيارتان بحاجة إلى بديل مجددًا. الأولى: {{site}}، {{day}}',
        body_few:
          '{{count}} زيارات بحاجة إلى بديل مجددًا. الأولى: {{site}}، {{day}}',
        body_many:
          '{{count}} زيارة بحاجة إلى بديل مجددًا. الأولى: {{site}}، {{day}}',
        body_other:
          '{{count}} زيارة بحاجة إلى بديل مجددًا. الأولى: {{site}}، {{day}}',
      },
    },
  },
  sync: {
    entities: {
      'cover-requests': 'البديل',
    },
  },
  coverRequests: {
    title: 'طلبات البدلاء',
    accept: 'نعم، سأذهب',
    decline: 'لا أستطيع',
    statuses: {
      asked: 'طُلب منه، ولا رد بعد',
      accepted: 'مقبول',
      declined: 'مرفوض',
    },
    answered: {
      accepted: 'أجبت بنعم',
      declined: 'أجبت بلا',
    },
    overlapping: 'بعض هذه الزيارات متداخل',
    lastingHint: 'لتغيير دائم، سلّم سلاسله إلى من يخلفه.',
  },
  fieldNames: {
    absenteeId: 'بدلًا من',
    visits: 'الزيارات',
  },
};
