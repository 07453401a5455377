import { inChapter, table, text, warning, type Outline, type SampleSection } from './model';

const medication = inChapter('Medications', 'Medication');

const drugTable = (rows: Outline[][]) =>
  table(['Drug', 'Indication', 'Adult dose', 'Pediatric dose', 'Level'], [10, 11, 11, 12, 7], rows);

interface Monograph {
  action: string;
  doses: [indication: string, adult: string, pediatric: string][];
  contraindications: Outline;
  sideEffects: Outline;
  notes: Outline;
}

const monograph = (name: string, drug: Monograph): SampleSection =>
  medication(name, [
    text('Class and action', drug.action),
    table(['Indication', 'Adult dose', 'Pediatric dose'], [1, 1, 1], drug.doses),
    warning('Contraindications', drug.contraindications),
    text('Side effects', drug.sideEffects),
    text('Notes', drug.notes),
  ]);

export const MEDICATIONS = [
  medication(
    'Drug Reference Table',
    [
      drugTable([
        ['Acetaminophen', 'Fever or mild pain', '650 mg PO', '15 mg/kg PO, maximum 650 mg', 'EMT'],
        ['Albuterol', 'Wheezing', '5 mg nebulized', '2.5 mg nebulized', 'EMT'],
        ['Aspirin', 'Cardiac chest pain', '243 mg PO', 'Not given', 'EMT'],
        [
          'Atropine',
          'Bradycardia with poor perfusion',
          '1 mg IV/IO',
          '0.02 mg/kg IV/IO, maximum 0.5 mg',
          'Paramedic',
        ],
        ['Calcium chloride', 'Hyperkalemia', '1 g IV/IO', '20 mg/kg IV/IO, maximum 1 g', 'Paramedic'],
        [
          'Dexamethasone',
          'Asthma or anaphylaxis',
          '10 mg IV/IM',
          '0.5 mg/kg IV/IM, maximum 10 mg',
          'Paramedic',
        ],
        ['Dextrose 10%', 'Hypoglycemia', '150 mL IV', '4 mL/kg IV, maximum 150 mL', 'AEMT'],
        ['Diphenhydramine', 'Hives or itching', '40 mg IV/IM', '1 mg/kg IV/IM, maximum 40 mg', 'AEMT'],
      ]),
      text('Notes', '- The level shown is the lowest that may give the drug.'),
    ],
    [
      drugTable([
        ['Hydroxocobalamin', 'Smoke inhalation', '5 g IV', '70 mg/kg IV, maximum 5 g', 'Paramedic'],
        ['Ipratropium', 'Wheezing', '0.5 mg nebulized', '0.25 mg nebulized', 'AEMT'],
        ['Ketorolac', 'Moderate pain', '15 mg IV/IM', 'Not given', 'AEMT'],
        ['Magnesium sulfate', 'Severe asthma', '2 g IV', '40 mg/kg IV, maximum 2 g', 'Paramedic'],
        ['Naloxone', 'Opioid overdose', '3 mg IN', '0.1 mg/kg IN, maximum 2 mg', 'EMT'],
        ['Norepinephrine', 'Septic shock', '4 mcg/min IV', 'Not given', 'Paramedic'],
        ['Oral glucose', 'Hypoglycemia', '20 g PO', '10 g PO', 'EMT'],
      ]),
      text('Notes', '- Read the drug, dose and route aloud to a partner before giving any medication.'),
    ],
  ),
  monograph('Adenosine', {
    action: 'Antiarrhythmic. Briefly blocks conduction through the AV node. Paramedic only.',
    doses: [
      [
        'Regular narrow-complex tachycardia, first dose',
        '9 mg rapid IV push',
        '0.1 mg/kg rapid IV push, maximum 6 mg',
      ],
      [
        'Regular narrow-complex tachycardia, second dose',
        '15 mg rapid IV push',
        '0.2 mg/kg rapid IV push, maximum 12 mg',
      ],
    ],
    contraindications: '- Irregular wide-complex tachycardia\n- Second- or third-degree heart block',
    sideEffects: '- Flushing\n- Chest pressure\n- A brief pause in the heartbeat',
    notes: '- Follow each dose with normal saline 20 mL IV.\n- Record the rhythm while the dose is given.',
  }),
  monograph('Amiodarone', {
    action: 'Antiarrhythmic. Lengthens the refractory period of heart muscle. Paramedic only.',
    doses: [
      ['Ventricular fibrillation', '300 mg IV/IO', '5 mg/kg IV/IO, maximum 300 mg'],
      ['Stable wide-complex tachycardia', '150 mg IV over 10 minutes', 'Contact the base physician'],
    ],
    contraindications: '- Cardiogenic shock\n- Torsades de pointes\n- Allergy to iodine',
    sideEffects: '- Hypotension\n- Bradycardia',
    notes:
      '- Stop an infusion if systolic BP falls below 90 mmHg.\n- Draw up slowly, because the solution foams.',
  }),
  monograph('Epinephrine', {
    action: 'Sympathomimetic. Narrows blood vessels, opens the airways and strengthens the heartbeat.',
    doses: [
      ['Anaphylaxis', '0.5 mg IM', '0.01 mg/kg IM, maximum 0.3 mg'],
      ['Asthma with impending respiratory failure', '0.3 mg IM', '0.01 mg/kg IM, maximum 0.3 mg'],
      ['Cardiac arrest', '1 mg IV/IO', '0.01 mg/kg IV/IO, maximum 1 mg'],
    ],
    contraindications: '- None in anaphylaxis or cardiac arrest',
    sideEffects: '- Tachycardia\n- Tremor\n- Anxiety',
    notes:
      '- Never give the 1 mg/mL concentration into a vein.\n- Discard a solution that is brown or cloudy.',
  }),
  monograph('Fentanyl', {
    action: 'Opioid analgesic. Acts within minutes and has little effect on blood pressure. Paramedic only.',
    doses: [
      ['Severe pain', '1 mcg/kg IV, maximum 75 mcg', '1.5 mcg/kg IN, maximum 75 mcg'],
      ['Cardiac chest pain', '50 mcg IV', 'Not given'],
    ],
    contraindications: '- Respiratory rate below 10 per minute\n- Systolic BP below 90 mmHg\n- Active labor',
    sideEffects: '- Respiratory depression\n- Nausea\n- Chest wall rigidity',
    notes: '- Give an IV dose over 2 minutes.\n- Halve the dose for a patient older than 70 years.',
  }),
  monograph('Midazolam', {
    action: 'Benzodiazepine. Stops seizures and causes sedation and amnesia. Paramedic only.',
    doses: [
      ['Seizure, with an IV in place', '4 mg IV', '0.1 mg/kg IV, maximum 4 mg'],
      ['Sedation for pacing or cardioversion', '2 mg IV', '0.05 mg/kg IV, maximum 2 mg'],
      ['Severe agitation', '5 mg IM', 'Contact the base physician'],
    ],
    contraindications: '- Allergy to benzodiazepines\n- Narrow-angle glaucoma',
    sideEffects: '- Respiratory depression\n- Hypotension',
    notes:
      '- Monitor waveform capnography after every dose.\n- Record vital signs every 5 minutes after a dose.',
  }),
  monograph('Tranexamic Acid', {
    action: 'Antifibrinolytic. Slows the breakdown of blood clots. Paramedic only.',
    doses: [
      ['Hemorrhagic shock after injury', '2 g IV over 10 minutes', 'Contact the base physician'],
      ['Severe bleeding after childbirth', '1 g IV over 10 minutes', 'Not given'],
    ],
    contraindications: '- Injury more than 3 hours old\n- Known blood clot in a leg or lung',
    sideEffects: '- Hypotension, if given too fast\n- Nausea',
    notes: '- Mix the dose in 100 mL of normal saline.\n- Tell the receiving team the time of the dose.',
  }),
];
