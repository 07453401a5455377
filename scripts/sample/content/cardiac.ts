import { byAge, byLevel, inChapter, table, text, warning } from './model';

const protocol = inChapter('Treatment Protocols', 'Treatment');
const adultProtocol = inChapter('Adult Treatment Protocols', 'Treatment');
const pediatricProtocol = inChapter('Pediatric Treatment Protocols', 'Treatment');

export const CARDIAC = [
  protocol('Universal Patient Care', [
    text(
      'Applies to every patient',
      `- A pediatric patient is anyone younger than 14 years.
       - A pediatric dose never exceeds the adult dose.
       - Each provider may also give all care that is listed for a lower level.`,
    ),
    byLevel({
      EMT: `- Make the scene safe, then assess airway, breathing and circulation.
       - Give oxygen if SpO2 is below 93%.
       - Record a full set of vital signs within 5 minutes of patient contact.
         -- Repeat vital signs every 5 minutes for an unstable patient.
         -- Repeat vital signs every 15 minutes for a stable patient.
       - Check blood glucose in any patient with altered mental status.`,
      AEMT: `- Start an IV when fluid or medication is likely to be needed.
       - Make no more than 2 IV attempts on scene.`,
      Paramedic: `- Apply the cardiac monitor to any patient who is given an IV medication.
       - Monitor waveform capnography after any sedative or opioid.`,
    }),
    table(
      ['Age', 'Heart rate', 'Respiratory rate', 'Lowest normal systolic BP'],
      [3, 3, 3, 4],
      [
        ['Under 1 year', '100–160 per minute', '30–50 per minute', '70 mmHg'],
        ['1 to 5 years', '85–140 per minute', '22–34 per minute', '76 mmHg'],
        ['6 to 13 years', '70–115 per minute', '16–26 per minute', '84 mmHg'],
        ['14 years and over', '60–100 per minute', '12–20 per minute', '90 mmHg'],
      ],
    ),
  ]),
  adultProtocol(
    'Chest Pain',
    [
      text(
        'Recognition',
        `- Pressure, tightness or pain in the chest, jaw, arm or upper abdomen.
         - Older patients and patients with diabetes may have only weakness, nausea or shortness of breath.`,
      ),
      byLevel({
        EMT: `- Keep the patient at rest. Do not let the patient walk to the ambulance.
         - Give aspirin 243 mg PO, chewed.
         - Acquire a 12-lead ECG within 8 minutes of patient contact.
         - If systolic BP is above 110 mmHg, assist with the patient's own nitroglycerin 0.4 mg SL.
           -- May repeat every 5 minutes, to a maximum of 2 doses.`,
        AEMT: `- Start an IV, in the left arm where possible.
         - If systolic BP is below 90 mmHg and the lungs are clear, give normal saline 250 mL IV.
           -- May repeat once.`,
        Paramedic: `- If systolic BP is above 100 mmHg, give nitroglycerin 0.4 mg SL.
           -- May repeat every 4 minutes, to a maximum of 4 doses.
         - For pain that persists after nitroglycerin, give fentanyl 50 mcg IV.
           -- May repeat every 10 minutes, to a maximum total of 150 mcg.
         - Repeat the 12-lead ECG every 10 minutes while pain continues.`,
      }),
    ],
    [
      warning(
        'Contraindications to nitroglycerin',
        `- Sildenafil or tadalafil taken in the past 48 hours
         - Heart rate below 50 per minute
         - Suspected right ventricular infarction`,
      ),
      warning(
        'Contraindications to aspirin',
        `- Allergy to aspirin
         - Active gastrointestinal bleeding`,
      ),
      text(
        'STEMI alert',
        `- Call a STEMI alert for ST elevation ≥ 1 mm in two contiguous leads.
         - Transmit the ECG to the receiving hospital within 5 minutes of acquiring it.
         - Limit scene time to 12 minutes.
         - Apply defibrillator pads before leaving the scene.
         - Go directly to a cardiac center if transport time is less than 45 minutes.`,
      ),
    ],
  ),
  adultProtocol('Bradycardia', [
    {
      kind: 'flowchart',
      steps: [
        { text: 'Heart rate below 50 per minute' },
        { text: 'Support the airway and breathing.\nAcquire a 12-lead ECG and start an IV.' },
        {
          text: 'Hypotension, chest pain or altered mental status?',
          otherwise: 'Monitor and transport.\nReassess every 5 minutes.',
        },
        {
          text: 'Paramedic: give atropine 1 mg IV/IO.\nMay repeat every 4 minutes, to a maximum total of 3 mg.',
        },
        { text: 'Still poorly perfused?', otherwise: 'Repeat the 12-lead ECG and transport.' },
        { text: 'Paramedic: begin transcutaneous pacing at 70 per minute.' },
      ],
    },
    text(
      'Notes',
      `- Hypoxia is a common cause of a slow heart rate. Correct it first.
       - Do not delay pacing to start an IV in a patient who is unresponsive.
       - Do not give atropine to a patient who has had a heart transplant.`,
    ),
  ]),
  protocol('Tachycardia', [
    text(
      'Recognition',
      `- Look first for a cause outside the heart: fever, pain, blood loss or dehydration.
       - The patient is unstable if the rhythm causes hypotension, altered mental status or heart failure.`,
    ),
    byAge({
      EMT: [
        `- Acquire a 12-lead ECG.
         - Request a paramedic if heart rate is above 150 per minute.`,
        `- Keep the child calm and with a caregiver.
         - Request a paramedic if heart rate is above 190 per minute.`,
      ],
      Paramedic: [
        `- Stable, regular and narrow complex:
           -- Try a Valsalva maneuver for 15 seconds.
           -- Give adenosine 9 mg rapid IV push.
         - Stable, regular and wide complex:
           -- Give amiodarone 150 mg IV over 10 minutes.
         - Unstable:
           -- Perform synchronized cardioversion at 120 J.`,
        `- Stable, regular and narrow complex:
           -- Apply ice to the face for 10 seconds.
           -- Give adenosine 0.1 mg/kg rapid IV push, maximum 6 mg.
         - Stable, regular and wide complex:
           -- Contact the base physician.
         - Unstable:
           -- Perform synchronized cardioversion at 1 J/kg.`,
      ],
    }),
    warning(
      'Contraindications to adenosine',
      `- Irregular wide-complex tachycardia
       - Second- or third-degree heart block`,
    ),
  ]),
  adultProtocol('Cardiac Arrest', [
    byLevel({
      EMT: `- Start chest compressions at 110 per minute.
       - Attach the AED and analyze the rhythm every 2 minutes.
       - Limit each pause in compressions to 8 seconds.
       - Once an advanced airway is in place, give one breath every 6 seconds.`,
      AEMT: `- Insert a supraglottic airway without stopping compressions.
       - Give epinephrine (0.1 mg/mL) 1 mg IV/IO.
         -- Repeat every 4 minutes, to a maximum of 4 doses.`,
      Paramedic: `- For ventricular fibrillation or pulseless ventricular tachycardia:
         -- Defibrillate at 200 J.
         -- After the third shock, give amiodarone 300 mg IV/IO.
       - For torsades de pointes, give magnesium sulfate 2 g IV/IO.
       - For suspected hyperkalemia, give calcium chloride 1 g IV/IO.`,
    }),
    text(
      'After return of circulation',
      `- Acquire a 12-lead ECG before moving the patient.
       - Keep EtCO2 at 35–45 mmHg.
       - Stay on scene for 10 minutes to stabilize the patient before transport.`,
    ),
  ]),
  pediatricProtocol('Cardiac Arrest', [
    text(
      'Recognition',
      '- Most arrests in children begin with a breathing problem. Ventilate early and well.',
    ),
    byLevel({
      EMT: `- Start CPR if there is no pulse, or if heart rate is below 60 per minute with poor perfusion.
       - With two rescuers, give 15 compressions to 2 breaths.
       - Use pediatric AED pads for a child under 25 kg.
       - Once an advanced airway is in place, give one breath every 3 seconds.`,
      AEMT: `- Measure the child with a length-based tape.
       - Give epinephrine (0.1 mg/mL) 0.01 mg/kg IV/IO.
         -- Maximum single dose 1 mg.
         -- Repeat every 4 minutes.`,
      Paramedic: `- For ventricular fibrillation or pulseless ventricular tachycardia:
         -- Give the first shock at 2 J/kg.
         -- Give each later shock at 4 J/kg.
         -- After the third shock, give amiodarone 5 mg/kg IV/IO, maximum 300 mg.
       - For suspected hypovolemia, give normal saline 20 mL/kg IV/IO, maximum 1,000 mL.`,
    }),
  ]),
];
