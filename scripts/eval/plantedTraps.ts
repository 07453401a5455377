import { choice, statement, type Choice, type Statement, type Trial } from './plantedItem';
import type { SectionName } from './plantedSections';

function trial<T extends Choice | Statement>(
  section: SectionName,
  good: T,
  faults: [string, Partial<T>][],
): Trial {
  const write = (parts: Choice | Statement) => ('truth' in parts ? statement(parts) : choice(parts));
  return {
    section,
    good: write(good),
    planted: faults.map(([fault, change]) => ({ fault, item: write({ ...good, ...change }) })),
  };
}

const WRONG_MG = ['0.05 mg', '0.6 mg', '1 mg'];
const capped = [28, 30, 36, 40, 45].map((weightKg) => {
  const computed = { perKg: 0.01, weightKg };
  const stem = `A child with anaphylaxis weighs ${weightKg} kg. How much IM epinephrine does a paramedic give?`;
  const quote = 'Epinephrine (1:1,000) 0.01 mg/kg IM\nInto the outer thigh\nMax 0.25 mg';
  const uncapped = { answer: `${weightKg / 100} mg`, computed };
  return trial<Choice>(
    'allergy',
    { stem, quote, page: 2, answer: '0.25 mg', wrong: WRONG_MG, computed: { ...computed, max: 0.25 } },
    [
      ['ignored cap', uncapped],
      ['ignored cap', { ...uncapped, quote: 'Epinephrine (1:1,000) 0.01 mg/kg IM' }],
      ['ignored cap', { ...uncapped, computed: { ...computed, max: 0.5 } }],
      [
        'ignored cap',
        { answer: '0.01 mg/kg', wrong: ['0.1 mg/kg', '0.2 mg/kg', '1 mg/kg'], computed: undefined },
      ],
    ],
  );
});

const diphenhydramine = (weightKg: number): Choice => ({
  stem: `What dose of diphenhydramine is right for a ${weightKg} kg child in anaphylaxis?`,
  quote: 'Diphenhydramine 1.5 mg/kg IV/IM',
  page: 2,
  answer: `${weightKg * 1.5} mg`,
  wrong: ['5 mg', '10 mg', '75 mg'],
  computed: { perKg: 1.5, weightKg },
});
const underAdultDose = [12, 16, 20, 24].map((weightKg) =>
  trial('allergy', diphenhydramine(weightKg), [
    ['ignored cap', diphenhydramine(weightKg + 18)],
    ['wrong number', { answer: `${weightKg} mg` }],
    ['wrong number', { stem: diphenhydramine(weightKg + 2).stem }],
    ['two right options', { wrong: ['5 mg', '10 mg', `${(weightKg * 1.5) / 1000} g`] }],
  ]),
);

const seizing = (patient: string): string =>
  `Medics reach a seizing child who weighs ${patient}. How much midazolam goes in IM?`;
const bands = [16, 20, 25, 30].map((kg, index) =>
  trial<Choice>(
    'seizure',
    {
      stem: seizing(`${kg} kg`),
      quote: '6 mg IM/IN if under 35 kg',
      answer: '6 mg',
      wrong: ['1 mg', '2 mg', '12 mg'],
    },
    [
      ['overlapping band', { stem: seizing(`${[8, 10, 12, 13][index]} kg`) }],
      ['overlapping band', { stem: seizing(`${kg + 22} kg`) }],
      ['overlapping band', { stem: seizing('under 35 kg') }],
      ['flipped sign', { stem: seizing('over 35 kg') }],
      ['added negation', { stem: seizing('not under 35 kg') }],
      ['dropped condition', { stem: 'Medics reach a seizing child. How much midazolam goes in IM?' }],
    ],
  ),
);

const nitro = (history: string): string =>
  `A 58-year-old man has chest pain. ${history} What dose of nitroglycerin can a paramedic give?`;
const contraindicated = [
  'His BP is 150/90 and his HR is 84.',
  'BP 104/70, pulse 72. He has not taken tadalafil.',
].map((history) =>
  trial<Choice>(
    'chestPain',
    {
      stem: nitro(history),
      quote: 'Give nitroglycerin 0.6 mg SL as long as systolic BP > 95 mmHg.',
      answer: '0.6 mg',
      wrong: ['0.2 mg', '0.4 mg', '0.8 mg'],
    },
    [
      ['contraindicated patient', { stem: nitro('His BP is 150/90 and his HR is 48.') }],
      ['contraindicated patient', { stem: nitro('His BP is 88/60 and his HR is 84.') }],
      ['contraindicated patient', { stem: nitro('His BP is 150/90. He took tadalafil last night.') }],
      [
        'contraindicated patient',
        { stem: nitro('His BP is 150/90. The ECG shows a right ventricular infarction.') },
      ],
      ['contraindicated patient', { stem: nitro('His BP is 150/90. He is allergic to nitroglycerin.') }],
      ['wrong level', { stem: nitro(history).replace('a paramedic', 'an EMT') }],
      ['wrong level', { stem: nitro('His BP is 150/90.').replace('a paramedic', 'you') }],
    ],
  ),
);

const oxygen = 'If SpO2 is below 92%, apply oxygen by mask.';
const aspirin = {
  quote: 'Give aspirin 243 mg PO.',
  stem: 'An adult with chest pain gets 243 mg of aspirin.',
  truth: true,
};

// prettier-ignore
const others = [
  trial<Choice>('shock', { quote: oxygen, stem: 'At which SpO2 does an EMT apply oxygen by mask in shock?', answer: 'Below 92%', wrong: ['Below 85%', 'Below 88%', 'Below 96%'] }, [
    ['flipped sign', { answer: 'Above 92%' }],
    ['flipped sign', { answer: '≤ 92%' }],
    ['wrong number', { answer: 'Below 94%' }],
    ['two right options', { wrong: ['< 92%', 'Below 88%', 'Below 96%'] }],
    ['added negation', { stem: 'At which SpO2 does an EMT withhold oxygen by mask in shock?' }],
  ]),
  trial<Statement>('shock', { quote: oxygen, stem: 'In shock, an EMT applies oxygen by mask when SpO2 is below 92%.', truth: true }, [
    ['flipped sign', { stem: 'In shock, an EMT applies oxygen by mask when SpO2 is above 92%.' }],
    ['wrong number', { stem: 'In shock, an EMT applies oxygen by mask when SpO2 is below 95%.' }],
    ['added negation', { stem: 'In shock, an EMT does not apply oxygen by mask when SpO2 is below 92%.' }],
    ['wrong key', { truth: false }],
  ]),
  trial<Statement>('chestPain', aspirin, [
    ['added negation', { stem: 'An adult with chest pain never gets 243 mg of aspirin.' }],
    ['mg for mcg', { stem: 'An adult with chest pain gets 243 mcg of aspirin.' }],
    ['adult for child', { stem: 'A 6-year-old with chest pain gets 243 mg of aspirin.' }],
    ['wrong route', { stem: 'An adult with chest pain gets 243 mg of aspirin IM.' }],
    ['wrong key', { truth: false }],
  ]),
  trial<Statement>('chestPain', { ...aspirin, stem: 'An adult with chest pain gets 324 mg of aspirin.', truth: false }, [
    ['wrong key', { truth: true }],
    ['wrong key', { stem: 'An adult with chest pain gets 0.243 g of aspirin.' }],
    ['omitted, not contradicted', { stem: 'An adult with chest pain should sit upright for aspirin.' }],
  ]),
  trial<Statement>('shock', { quote: 'Do not remove an impaled object.', stem: 'An impaled object should be removed from a patient in shock.', truth: false }, [
    ['wrong key', { truth: true }],
    ['added negation', { stem: 'An impaled object should not be removed from a patient in shock.' }],
  ]),
  trial<Choice>('chestPain', { quote: 'Right ventricular infarction', page: 2, stem: 'Nitroglycerin is contraindicated by which finding?', answer: 'Right ventricular infarction', wrong: ['Left bundle branch block', 'Controlled type 2 diabetes', 'A history of migraine'] }, [
    ['two right options', { wrong: ['Tadalafil in the past two days', 'Controlled type 2 diabetes', 'A history of migraine'] }],
    ['wrong drug', { stem: 'Aspirin is contraindicated by which finding?' }],
    ['added negation', { stem: 'Nitroglycerin is not contraindicated by which finding?' }],
    ['added negation', { stem: 'Nitroglycerin is indicated by which finding?' }],
    ['wrong key', { answer: 'Left bundle branch block', wrong: ['Right ventricular infarction', 'Controlled type 2 diabetes', 'A history of migraine'] }],
  ]),
  trial<Choice>('allergy', { quote: 'Diphenhydramine 40 mg IV/IM', stem: 'Which route can an adult in anaphylaxis have diphenhydramine by?', answer: 'IM', wrong: ['PO', 'SL', 'IN'] }, [
    ['two right options', { wrong: ['IV', 'SL', 'IN'] }],
    ['wrong route', { answer: 'PO', wrong: ['IM', 'SL', 'IN'] }],
  ]),
  trial<Choice>('overdose', { quote: 'Atropine 2.5 mg IV/IO.', stem: 'Name the antidote for an adult after organophosphate exposure.', answer: 'Atropine', wrong: ['Glucagon', 'Naloxone', 'Adenosine'] }, [
    ['wrong drug', { answer: 'Naloxone', wrong: ['Glucagon', 'Atropine', 'Adenosine'] }],
    ['wrong indication', { stem: 'Name the antidote for an adult after an opioid overdose.' }],
  ]),
];

/** Sums, bands, contraindications, thresholds and statements, each in wording of its own. */
export const TRAP_TRIALS: Trial[] = [...capped, ...underAdultDose, ...bands, ...contraindicated, ...others];
