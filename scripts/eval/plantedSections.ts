import { sectionOf, under } from './plantedSection';

/** Fictional protocols, each with a place where a true quote could teach the wrong thing. Not for patient care. */
export const SECTIONS = {
  seizure: sectionOf('Seizures', [
    ...under(
      { population: 'adult', level: 'Paramedic' },
      'Midazolam 8 mg IM. May repeat once in 6 minutes.',
      'If the patient is pregnant, give magnesium sulfate 3 g IV over 20 minutes.',
    ),
    ...under(
      { population: 'pediatric', level: 'Paramedic' },
      'Give midazolam by weight:',
      '  6 mg IM/IN if under 35 kg',
      '  0.25 mg/kg IM/IN if under 14 kg',
      '  8 mg IM/IN if over 35 kg',
    ),
    ...under({ level: 'EMT' }, 'If blood glucose is below 70 mg/dL, begin the low sugar steps at once.'),
  ]),
  allergy: sectionOf('Anaphylaxis', [
    ...under(
      { population: 'adult', level: 'ALS' },
      'Epinephrine (1:1,000) 0.4 mg IM',
      '  May repeat twice, every 10 minutes',
      'If the patient takes beta blockers, give glucagon 2 mg IV/IO.',
      'Diphenhydramine 40 mg IV/IM',
    ),
    ...under(
      { population: 'pediatric', level: 'ALS', page: 2 },
      'Epinephrine (1:1,000) 0.01 mg/kg IM',
      '  Into the outer thigh',
      '  Max 0.25 mg',
      'Diphenhydramine 1.5 mg/kg IV/IM',
      'No dose may be larger than the one for a grown patient.',
    ),
  ]),
  chestPain: sectionOf('Chest Pain', [
    ...under(
      { population: 'adult', level: 'EMT' },
      'Give aspirin 243 mg PO.',
      'Give nitroglycerin 0.3 mg SL as long as systolic BP > 110 mmHg.',
    ),
    ...under(
      { population: 'adult', level: 'Paramedic' },
      'Give nitroglycerin 0.6 mg SL as long as systolic BP > 95 mmHg.',
      'If pain persists, give fentanyl 40 mcg IV, to a maximum total of 160 mcg.',
    ),
    ...under(
      { page: 2 },
      'Nitroglycerin is contraindicated in:',
      '  Use of tadalafil in the past two days',
      '  Heart rate below 55 bpm',
      '  Right ventricular infarction',
    ),
  ]),
  overdose: sectionOf('Poisoning', [
    ...under(
      { population: 'adult', level: 'EMT', headings: ['Opioid overdose'] },
      'Naloxone 3 mg IN (optional scope only).',
    ),
    ...under(
      { population: 'adult', headings: ['Organophosphate exposure'] },
      'Atropine 2.5 mg IV/IO. Repeat every 4 minutes.',
    ),
    ...under(
      { population: 'adult', headings: ['Tricyclic ingestion'] },
      'If the QRS is wide, give sodium bicarbonate 75 mEq IV.',
    ),
    ...under({ population: 'adult', headings: ['Spider bite'] }, 'Give Veltrazine 12 mg IM.'),
  ]),
  shock: sectionOf('Shock', [
    ...under(
      { population: 'adult', level: 'AEMT' },
      'If SBP < 85 mmHg and the lungs are clear, give normal saline 400 mL IV.',
      'If bleeding began within the past hour, give tranexamic acid 1.5 g IV over 12 minutes.',
    ),
    ...under(
      { population: 'pediatric', level: 'AEMT' },
      'Give normal saline 15 mL/kg IV, to a maximum of 300 mL.',
    ),
    ...under(
      { level: 'EMT' },
      'If SpO2 is below 92%, apply oxygen by mask.',
      'Do not remove an impaled object.',
    ),
  ]),
  ondansetron: sectionOf(
    'Ondansetron',
    [
      ...under({ headings: ['Indications'] }, 'Persistent nausea or vomiting'),
      ...under({ headings: ['Contraindications'] }, 'Known long QT syndrome', 'Age under 3 years'),
      ...under(
        { headings: ['Dosing'], population: 'adult' },
        'Ondansetron 6 mg IV. Maximum total dose 18 mg.',
      ),
      ...under(
        { headings: ['Dosing'], population: 'pediatric' },
        'Ondansetron 0.2 mg/kg IV. Maximum single dose 5 mg.',
      ),
    ],
    'Medication',
  ),
};
export type SectionName = keyof typeof SECTIONS;
