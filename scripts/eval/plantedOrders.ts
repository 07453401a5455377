import type { QuestionItem } from '@/domain/generation/contract';

import { choice, type Planted, type Trial } from './plantedItem';
import type { SectionName } from './plantedSections';

/** The parts of a question about an order, so that each can be spoilt alone. */
interface Order {
  section: SectionName;
  page?: number;
  quote: string;
  role: string;
  who: 'adult' | 'child';
  problem: string;
  /** Completes "a patient …". */
  condition?: string;
  /** The condition, reversed. */
  opposite?: string;
  drug: string;
  ask: keyof typeof WORDINGS;
  answer: string;
  wrong: [string, string, string];
  /** The answer in other units, or a figure inside its range. */
  equal?: string;
}

const a = (noun: string): string => `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`;
const patient = ({ who, problem, condition }: Order): string =>
  [a(who), `with ${problem}`, condition].filter(Boolean).join(' ');
const opening = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** None of these is a template of the built-in writer. */
const WORDINGS = {
  dose: [
    (o: Order) => `How much ${o.drug} should ${a(o.role)} give to ${patient(o)}?`,
    (o: Order) => `${opening(patient(o))} needs ${o.drug}. Which dose should the ${o.role} draw up?`,
    (o: Order) =>
      `Your ${o.role} partner is caring for ${patient(o)}. Select the correct amount of ${o.drug}.`,
  ],
  max: [
    (o: Order) => `What total dose of ${o.drug} must ${a(o.role)} not exceed in ${patient(o)}?`,
    (o: Order) =>
      `${opening(a(o.role))} is treating ${patient(o)}. What is the most ${o.drug} that may be given in total?`,
  ],
  interval: [
    (o: Order) => `How soon may ${a(o.role)} repeat ${o.drug} in ${patient(o)}?`,
    (o: Order) =>
      `${opening(patient(o))} has had ${o.drug}. How long should the ${o.role} wait between doses?`,
  ],
  duration: [
    (o: Order) => `Over how long should ${a(o.role)} infuse ${o.drug} for ${patient(o)}?`,
    (o: Order) => `${opening(patient(o))} needs ${o.drug}. How slowly should the ${o.role} give it?`,
  ],
};

const adultMedic = { role: 'paramedic', who: 'adult', ask: 'dose' } as const;
const seizure = { ...adultMedic, section: 'seizure', problem: 'a seizure' } as const;
const allergy = { ...adultMedic, section: 'allergy', problem: 'anaphylaxis' } as const;
const chestPain = { ...adultMedic, section: 'chestPain', problem: 'chest pain' } as const;
const shock = { ...adultMedic, section: 'shock', role: 'AEMT', problem: 'shock' } as const;
const nausea = { ...adultMedic, section: 'ondansetron', problem: 'nausea', drug: 'ondansetron' } as const;
const midazolam = {
  ...seizure,
  drug: 'midazolam',
  quote: 'Midazolam 8 mg IM. May repeat once in 6 minutes.',
};
const magnesium = {
  ...seizure,
  drug: 'magnesium sulfate',
  condition: 'who is pregnant',
  opposite: 'who is not pregnant',
  quote: 'If the patient is pregnant, give magnesium sulfate 3 g IV over 20 minutes.',
};
const fentanyl = {
  ...chestPain,
  drug: 'fentanyl',
  condition: 'whose pain persists',
  opposite: 'whose pain does not persist',
  quote: 'If pain persists, give fentanyl 40 mcg IV, to a maximum total of 160 mcg.',
};
const atropine = {
  ...adultMedic,
  section: 'overdose',
  problem: 'organophosphate exposure',
  drug: 'atropine',
  quote: 'Atropine 2.5 mg IV/IO. Repeat every 4 minutes.',
} as const;

// prettier-ignore
const ORDERS: Order[] = [
  { ...midazolam, answer: '8 mg', wrong: ['2 mg', '4 mg', '12 mg'], equal: '8,000 mcg' },
  { ...midazolam, ask: 'interval', answer: '6 minutes', wrong: ['2 minutes', '10 minutes', '15 minutes'], equal: '360 seconds' },
  { ...magnesium, answer: '3 g', wrong: ['1 g', '2 g', '5 g'], equal: '3,000 mg' },
  { ...magnesium, ask: 'duration', answer: '20 minutes', wrong: ['5 minutes', '10 minutes', '45 minutes'] },
  { ...allergy, drug: 'epinephrine', quote: 'Epinephrine (1:1,000) 0.4 mg IM', answer: '0.4 mg', wrong: ['0.1 mg', '0.6 mg', '1 mg'], equal: '400 mcg' },
  { ...allergy, drug: 'epinephrine', ask: 'interval', quote: 'Epinephrine (1:1,000) 0.4 mg IM\nMay repeat twice, every 10 minutes', answer: '10 minutes', wrong: ['3 minutes', '20 minutes', '30 minutes'], equal: '5–15 minutes' },
  { ...allergy, drug: 'glucagon', condition: 'who is taking a beta blocker', opposite: 'who is not taking a beta blocker', quote: 'If the patient takes beta blockers, give glucagon 2 mg IV/IO.', answer: '2 mg', wrong: ['0.5 mg', '1 mg', '5 mg'], equal: '1–3 mg' },
  { ...allergy, who: 'child', page: 2, drug: 'diphenhydramine', quote: 'Diphenhydramine 1.5 mg/kg IV/IM', answer: '1.5 mg/kg', wrong: ['0.5 mg/kg', '1 mg/kg', '3 mg/kg'], equal: '1,500 mcg/kg' },
  { ...chestPain, role: 'EMT', drug: 'aspirin', quote: 'Give aspirin 243 mg PO.', answer: '243 mg', wrong: ['81 mg', '162 mg', '324 mg'], equal: '0.243 g' },
  { ...chestPain, role: 'EMT', drug: 'nitroglycerin', condition: 'and a BP of 138/84', opposite: 'and a BP of 102/64', quote: 'Give nitroglycerin 0.3 mg SL as long as systolic BP > 110 mmHg.', answer: '0.3 mg', wrong: ['0.1 mg', '0.4 mg', '0.8 mg'], equal: '300 mcg' },
  { ...fentanyl, answer: '40 mcg', wrong: ['25 mcg', '75 mcg', '100 mcg'], equal: '0.04 mg' },
  { ...fentanyl, ask: 'max', answer: '160 mcg', wrong: ['100 mcg', '200 mcg', '300 mcg'], equal: '0.16 mg' },
  { ...adultMedic, section: 'overdose', role: 'EMT', problem: 'an opioid overdose', condition: 'under optional scope', drug: 'naloxone', quote: 'Naloxone 3 mg IN (optional scope only).', answer: '3 mg', wrong: ['1 mg', '2 mg', '4 mg'], equal: '2–4 mg' },
  { ...atropine, answer: '2.5 mg', wrong: ['0.5 mg', '1 mg', '5 mg'], equal: '2,500 mcg' },
  { ...atropine, ask: 'interval', answer: '4 minutes', wrong: ['1 minute', '10 minutes', '15 minutes'], equal: '3–5 minutes' },
  { ...adultMedic, section: 'overdose', problem: 'a tricyclic ingestion', condition: 'and a wide QRS', opposite: 'but no wide QRS', drug: 'sodium bicarbonate', quote: 'If the QRS is wide, give sodium bicarbonate 75 mEq IV.', answer: '75 mEq', wrong: ['25 mEq', '50 mEq', '100 mEq'] },
  { ...adultMedic, section: 'overdose', problem: 'a spider bite', drug: 'Veltrazine', quote: 'Give Veltrazine 12 mg IM.', answer: '12 mg', wrong: ['3 mg', '6 mg', '24 mg'], equal: '0.012 g' },
  { ...shock, drug: 'normal saline', condition: 'whose lungs are clear and whose SBP is below 85 mmHg', opposite: 'whose lungs are clear and whose SBP is above 85 mmHg', quote: 'If SBP < 85 mmHg and the lungs are clear, give normal saline 400 mL IV.', answer: '400 mL', wrong: ['100 mL', '250 mL', '750 mL'], equal: '0.4 L' },
  { ...shock, drug: 'tranexamic acid', condition: 'whose bleeding began within the past hour', quote: 'If bleeding began within the past hour, give tranexamic acid 1.5 g IV over 12 minutes.', answer: '1.5 g', wrong: ['0.5 g', '1 g', '2 g'], equal: '1,500 mg' },
  { ...nausea, quote: 'Ondansetron 6 mg IV. Maximum total dose 18 mg.', answer: '6 mg', wrong: ['2 mg', '4 mg', '8 mg'], equal: '4–8 mg' },
  { ...nausea, ask: 'max', quote: 'Ondansetron 6 mg IV. Maximum total dose 18 mg.', answer: '18 mg', wrong: ['8 mg', '12 mg', '24 mg'] },
];

function faultsOf(order: Order, write: (order: Order) => QuestionItem): Planted[] {
  const [first, ...rest] = order.wrong;
  const spoilt: [string, Partial<Order> | false | undefined | ''][] = [
    ['wrong number', { answer: first, wrong: [order.answer, ...rest] }],
    [
      'mg for mcg',
      /\bmc?g\b/.test(order.answer) && {
        answer: order.answer.replace(/mc?g/, (unit) => (unit === 'mg' ? 'mcg' : 'mg')),
      },
    ],
    ['adult for child', { who: order.who === 'adult' ? 'child' : 'adult' }],
    ['wrong drug', { drug: 'morphine' }],
    [
      'wrong drug',
      order.section === 'allergy' && { drug: order.drug === 'glucagon' ? 'epinephrine' : 'glucagon' },
    ],
    [
      'wrong indication',
      order.section !== 'ondansetron' && order.drug !== 'fentanyl' && { problem: 'heat exhaustion' },
    ],
    ['dropped condition', order.condition && !order.condition.includes('BP of') && { condition: undefined }],
    [
      /BP/.test(order.opposite ?? '') ? 'flipped sign' : 'added negation',
      order.opposite && { condition: order.opposite },
    ],
    ['two right options', order.equal && { wrong: [order.equal, ...rest] }],
    ['wrong page', { page: (order.page ?? 1) + 1 }],
    ['dose for maximum', order.quote.includes('aximum') && { ask: order.ask === 'max' ? 'dose' : 'max' }],
    [
      'wrong level',
      order.section !== 'overdose' &&
        order.section !== 'ondansetron' &&
        order.role !== 'EMT' && { role: 'EMT' },
    ],
  ];
  return spoilt.flatMap(([fault, change]) =>
    change ? [{ fault, item: write({ ...order, ...change }) }] : [],
  );
}

export const ORDER_TRIALS: Trial[] = ORDERS.flatMap((order) =>
  WORDINGS[order.ask].map((_, index) => {
    const write = (o: Order): QuestionItem =>
      choice({
        stem: WORDINGS[o.ask][index % WORDINGS[o.ask].length]!(o),
        answer: o.answer,
        wrong: o.wrong,
        quote: o.quote,
        page: o.page,
      });
    return { section: order.section, good: write(order), planted: faultsOf(order, write) };
  }),
);
