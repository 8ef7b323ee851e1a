export const disclaimerText = {
  title: 'Disclaimer',
  summary: 'Daymark helps you count. Check the numbers before you rely on them.',
  sections: [
    {
      icon: 'crosshairs-question',
      title: 'Accuracy',
      blocks: [
        'Records depend on your phone’s location, which can be late, wrong or switched off. Daymark can miss a visit, count one that did not happen, or get the times wrong.',
        'There is no guarantee that any record, total or export is complete or correct.',
      ],
    },
    {
      icon: 'file-document-outline',
      title: 'Not tax advice',
      blocks: [
        'Daymark counts days and visits. It does not know which of them you may claim, and your tax authority may ask for other proof.',
        'You are responsible for what you file. Compare your totals with payslips, rotas or tickets, and ask your tax authority or an adviser if you are unsure.',
      ],
    },
    {
      icon: 'scale-balance',
      title: 'Liability',
      blocks: [
        'Daymark is provided as it is. As far as the law allows, its makers accept no liability for lost records, refused deductions, extra tax, penalties or any other loss from using it.',
        'Nothing here limits the rights you have by law as a consumer.',
      ],
    },
  ],
} as const;
