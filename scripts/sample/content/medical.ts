import { byAge, byLevel, inChapter, text, warning } from './model';

const protocol = inChapter('Treatment Protocols', 'Treatment');
const adultProtocol = inChapter('Adult Treatment Protocols', 'Treatment');

export const MEDICAL = [
  protocol(
    'Allergic Reaction and Anaphylaxis',
    [
      text(
        'Recognition',
        `- Allergic reaction: hives or itching, with normal breathing and blood pressure.
         - Anaphylaxis: wheezing, stridor, swelling of the tongue or hypotension after an exposure.`,
      ),
      byAge({
        EMT: [
          `- Remove the trigger if you can.
           - For anaphylaxis, give epinephrine (1 mg/mL) 0.5 mg IM.
             -- May repeat every 5 minutes, to a maximum of 3 doses.
           - For wheezing, give albuterol 5 mg nebulized.`,
          `- Remove the trigger if you can.
           - For anaphylaxis, give epinephrine (1 mg/mL) 0.01 mg/kg IM.
             -- Maximum single dose 0.3 mg.
             -- May repeat every 5 minutes, to a maximum of 3 doses.
           - For wheezing, give albuterol 2.5 mg nebulized.`,
        ],
        AEMT: [
          `- For hives or itching, give diphenhydramine 40 mg IV/IM.
           - If systolic BP is below 90 mmHg, give normal saline 1,000 mL IV.`,
          `- For hives or itching, give diphenhydramine 1 mg/kg IV/IM, maximum 40 mg.
           - For hypotension, give normal saline 20 mL/kg IV, maximum 1,000 mL.`,
        ],
        Paramedic: [
          `- Give dexamethasone 10 mg IV/IM.
           - Only for patients on beta blockers: give glucagon 2 mg IV.`,
          `- Give dexamethasone 0.5 mg/kg IV/IM, maximum 10 mg.
           - Prepare early for a difficult airway.`,
        ],
      }),
    ],
    [
      text(
        'Shock that persists after IM epinephrine',
        `- Paramedic, by base physician order only: give an adult push-dose epinephrine 10 mcg IV.
           -- May repeat every 2 minutes.`,
      ),
      text(
        'Notes',
        `- Give IM epinephrine in the outer thigh, before any other medication.
         - Lay a hypotensive patient flat. Do not let the patient stand.
         - Symptoms can return after they settle. Transport every patient who was given epinephrine.
         - Bring any used auto-injector to the hospital.`,
      ),
    ],
  ),
  protocol('Asthma and Wheezing', [
    text(
      'Recognition',
      `- Wheezing, a long expiratory phase or use of accessory muscles.
       - A silent chest or drowsiness means that respiratory arrest is near.`,
    ),
    byAge({
      EMT: [
        `- Sit the patient upright.
         - Give albuterol 5 mg nebulized.
           -- May repeat every 10 minutes, to a maximum of 3 doses.
         - For severe distress, start CPAP at 5 cmH2O.`,
        `- Let the child choose a position.
         - Give albuterol 2.5 mg nebulized.
           -- May repeat every 10 minutes, to a maximum of 3 doses.`,
      ],
      AEMT: [
        `- Give ipratropium 0.5 mg nebulized, once.
         - For impending respiratory failure, give epinephrine (1 mg/mL) 0.3 mg IM.`,
        `- Give ipratropium 0.25 mg nebulized, once.
         - For impending respiratory failure, give epinephrine (1 mg/mL) 0.01 mg/kg IM, maximum 0.3 mg.`,
      ],
      Paramedic: [
        `- Give dexamethasone 10 mg IV/IM.
         - For severe asthma, give magnesium sulfate 2 g IV over 10 minutes.`,
        `- Give dexamethasone 0.5 mg/kg IV/IM, maximum 10 mg.
         - For severe asthma, give magnesium sulfate 40 mg/kg IV over 15 minutes, maximum 2 g.`,
      ],
    }),
  ]),
  protocol('Seizures', [
    text(
      'Recognition',
      `- Treat with medication any seizure that lasts longer than 4 minutes.
       - Do not restrain the patient or put anything in the mouth.`,
    ),
    byAge({
      EMT: [
        `- Protect the head and turn the patient on one side.
         - Check blood glucose.`,
        `- Protect the head and turn the child on one side.
         - Check blood glucose and temperature.`,
      ],
      Paramedic: [
        `- With no IV in place, give midazolam 8 mg IM.
         - With an IV in place, give midazolam 4 mg IV.
           -- May repeat once after 5 minutes.
         - For a seizure in late pregnancy, give magnesium sulfate 4 g IV over 10 minutes.`,
        `- Weight under 13 kg:
           -- Give midazolam 0.2 mg/kg IM.
         - Weight 13 to 40 kg:
           -- Give midazolam 4 mg IM.
         - Weight over 40 kg:
           -- Give midazolam 8 mg IM.`,
      ],
    }),
    warning(
      'Precautions',
      `- Midazolam can stop breathing. Keep a bag-valve mask ready.
       - Contact the base physician if the seizure continues after 2 doses.`,
    ),
  ]),
  protocol('Hypoglycemia', [
    text(
      'Recognition',
      `- Treat a patient with symptoms whose blood glucose is below 65 mg/dL.
       - Recheck blood glucose 10 minutes after each treatment.`,
    ),
    byAge({
      EMT: [
        `- If the patient can swallow, give oral glucose 20 g PO.
           -- May repeat once after 10 minutes.
         - Pause an insulin pump.`,
        `- If the child can swallow, give oral glucose 10 g PO.
           -- May repeat once after 10 minutes.
         - Keep the child warm.`,
      ],
      AEMT: [
        `- Give dextrose 10% 150 mL IV.
           -- May repeat once after 5 minutes.
         - If an IV cannot be started, give glucagon 1 mg IM.`,
        `- Give dextrose 10% 4 mL/kg IV, maximum 150 mL.
         - If an IV cannot be started:
           -- Under 20 kg: give glucagon 0.5 mg IM.
           -- 20 kg or more: give glucagon 1 mg IM.`,
      ],
    }),
    warning(
      'Contraindications to oral glucose',
      `- Unable to swallow
       - Unable to follow commands`,
    ),
  ]),
  protocol('Opioid Overdose', [
    text(
      'Recognition',
      `- Slow or shallow breathing, small pupils and reduced responsiveness.
       - The goal is adequate breathing, not full wakefulness.`,
    ),
    byAge({
      EMT: [
        `- Ventilate if respiratory rate is below 8 per minute.
         - Give naloxone 3 mg IN.
           -- May repeat every 3 minutes, to a maximum of 3 doses.`,
        `- Ventilate if breathing is slow or shallow for age.
         - Give naloxone 0.1 mg/kg IN, maximum 2 mg.
           -- May repeat every 3 minutes.`,
      ],
      AEMT: [
        `- Give naloxone 0.4 mg IV.
           -- May repeat every 2 minutes, to a maximum total of 4 mg.`,
        `- Give naloxone 0.01 mg/kg IV, maximum 0.4 mg.
           -- May repeat every 2 minutes.`,
      ],
    }),
    text(
      'Notes',
      `- Observe a patient who declines transport for at least 20 minutes.
       - Offer a take-home naloxone kit to the patient or a companion.`,
    ),
  ]),
  adultProtocol('Stroke', [
    text(
      'Recognition',
      '- Sudden loss of balance or vision, facial droop, arm weakness or trouble with speech.',
    ),
    byLevel({
      EMT: `- Record the time that the patient was last known well, and a witness's phone number.
       - Check blood glucose.
       - Call a stroke alert if the patient was last known well less than 20 hours ago.
       - Raise the head of the stretcher to 30 degrees.
       - Limit scene time to 10 minutes.
       - Give nothing by mouth.`,
      AEMT: `- Start an IV on the way to the hospital.
       - If systolic BP is below 110 mmHg, give normal saline 500 mL IV.`,
      Paramedic: `- Acquire a 12-lead ECG without delaying transport.
       - Contact the base physician if systolic BP is above 220 mmHg.`,
    }),
    warning('Precautions', '- Do not give aspirin or nitroglycerin to a patient with a suspected stroke.'),
  ]),
  protocol('Sepsis', [
    text(
      'Call a sepsis alert for a suspected infection with any two of these',
      `- Temperature above 38.2 °C
       - New confusion
       - EtCO2 below 26 mmHg`,
    ),
    byAge({
      EMT: [
        `- Give oxygen if SpO2 is below 93%.
         - For fever, give acetaminophen 650 mg PO.`,
        `- Give oxygen if SpO2 is below 93%.
         - For fever, give acetaminophen 15 mg/kg PO, maximum 650 mg.`,
      ],
      AEMT: [
        `- Give normal saline 500 mL IV.
           -- May repeat to a maximum total of 2,000 mL.
           -- Stop if crackles develop.`,
        `- Give normal saline 10 mL/kg IV, maximum 500 mL.
           -- Listen to the lungs after each bolus.`,
      ],
      Paramedic: [
        '- If systolic BP stays below 90 mmHg after fluids, start norepinephrine 4 mcg/min IV.',
        '- Contact the base physician if shock persists after 3 boluses.',
      ],
    }),
  ]),
  protocol('Nausea and Vomiting', [
    text('Recognition', '- Consider a heart attack, a head injury, diabetes and pregnancy as causes.'),
    byAge({
      EMT: [
        `- Position the patient to protect the airway.
         - Give ondansetron 8 mg PO, once.`,
        `- Position the child to protect the airway.
         - For a child over 15 kg, give ondansetron 4 mg PO, once.`,
      ],
      AEMT: [
        `- Give ondansetron 4 mg IV over 2 minutes.
           -- May repeat once after 15 minutes.
         - For dehydration, give normal saline 500 mL IV.`,
        `- Give ondansetron 0.15 mg/kg IV, maximum 4 mg.
         - For dehydration, give normal saline 10 mL/kg IV, maximum 500 mL.`,
      ],
    }),
    warning(
      'Contraindications to ondansetron',
      `- Known long QT syndrome
       - Age under 6 months`,
    ),
  ]),
];

/** New in the second edition. */
export const HEAT_ILLNESS = protocol('Heat Illness', [
  text('Recognition', '- Heat stroke is altered mental status with a temperature above 40 °C.'),
  byAge({
    EMT: [
      `- Move the patient to shade and remove clothing.
       - For heat stroke, immerse in cold water for up to 15 minutes.
       - Stop cooling when temperature is below 38.8 °C.`,
      `- Move the child to shade and remove clothing.
       - For heat stroke, wet the skin and fan the child.`,
    ],
    AEMT: ['- Give normal saline 750 mL IV.', '- Give normal saline 15 mL/kg IV, maximum 750 mL.'],
    Paramedic: [
      '- For shivering during cooling, give midazolam 2 mg IV.',
      '- For shivering during cooling, give midazolam 0.05 mg/kg IV, maximum 2 mg.',
    ],
  }),
  warning('Precautions', '- Do not give acetaminophen for heat stroke.'),
]);
