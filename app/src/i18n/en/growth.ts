export default {
  title: 'Growth',
  entry: 'Measurement',
  add: 'Add measurement',
  measureLabel: 'Chart',
  measure: { weight: 'Weight', length: 'Length', head: 'Head' },
  measureAndValue: '{{measure}} {{value}}',
  percentile: '{{rank}} percentile',
  belowRank: 'Below {{rank}}',
  aboveRank: 'Above {{rank}}',
  age: {
    birth: 'At birth',
    dueDate: 'Due date',
    corrected: 'Corrected age {{age}}',
    beforeDueDate: '{{age}} before the due date',
  },
  gain: {
    gramUnit: 'g',
    weekly: '{{amount}} a week',
    inDays_one: '{{amount}} in {{count}} day',
    inDays_other: '{{amount}} in {{count}} days',
    none: 'No change',
  },
  chart: {
    source: {
      female: 'WHO Child Growth Standards, girls',
      male: 'WHO Child Growth Standards, boys',
    },
    corrected: 'By corrected age',
    due: 'Due',
    weeks: '{{count}} wk',
    months: '{{count}} mo',
    summary_one:
      '{{measure}} by age, on the WHO 3rd, 15th, 50th, 85th and 97th percentile lines. One measurement: {{latest}}.',
    summary_other:
      '{{measure}} by age, on the WHO 3rd, 15th, 50th, 85th and 97th percentile lines. {{count}} measurements, from {{first}} to {{latest}}.',
  },
  notice: {
    beforeBirth: 'This measurement is dated before the birth. Tap it to check its date.',
    beforeDueDate: 'WHO percentiles start at the due date, {{date}}.',
    pastTables:
      'These WHO charts end at 24 months. Later measurements are listed below, without a percentile.',
    outsideLines:
      'This is outside the chart’s lines. Ask your baby’s doctor about it; the trend matters more than one measurement.',
  },
  empty: {
    title: { weight: 'No weight yet', length: 'No length yet', head: 'No head size yet' },
    message: 'Add a measurement to see it on the WHO growth chart.',
  },
  form: {
    head: 'Head circumference',
    last: 'Last: {{value}} · {{day}}',
    measurementRequired: 'Enter a weight, a length or a head circumference.',
    beforeBirth: 'This can’t be before the birth date.',
  },
  implausible: {
    title: 'Is that right?',
    message:
      '{{measurements}}: that is far outside the WHO range for this age. Check the number, the unit and the date.',
    confirm: 'Save anyway',
    cancel: 'Check again',
  },
};
