import { inChapter, table, text, warning } from './model';

const policy = inChapter('Policies', 'Policy');

export const POLICIES = [
  policy('Refusal of Care', [
    text('Purpose', 'To respect the choice of a patient who understands the risks of declining care.'),
    text(
      'Policy',
      `1. A patient may refuse care only if all of these are true:
         -- The patient is at least 18 years old, or is an emancipated minor.
         -- The patient is alert and can explain the risks in their own words.
         -- The patient has not tried or threatened to harm themselves.
       2. Record at least 2 sets of vital signs before accepting a refusal.
       3. Contact the base physician before accepting a refusal if:
         -- The patient is older than 75 years and has fallen.
         -- Heart rate is above 120 per minute.
         -- Any medication other than oxygen or glucose was given.
       4. Have the patient and one witness sign the refusal form.
       5. Tell the patient to call again at any time.`,
    ),
    text('Documentation', '- Complete the patient care report within 12 hours of the call.'),
  ]),
  policy('Determination of Death', [
    text('Purpose', 'To say when resuscitation is withheld, and when it may be stopped.'),
    text(
      'Withholding resuscitation',
      `1. Any provider may withhold resuscitation from a pulseless, apneic patient who has:
         -- Rigor mortis or dependent lividity
         -- Decomposition
         -- An injury that cannot be survived
         -- A valid do-not-resuscitate order
       2. Check for a pulse and breathing for 60 seconds before determining death.`,
    ),
    text(
      'Stopping resuscitation',
      `1. A paramedic may stop the resuscitation of an adult if all of these are true:
         -- Resuscitation has lasted at least 25 minutes.
         -- The rhythm is asystole.
         -- EtCO2 is below 12 mmHg.
       2. Notify the coroner within 30 minutes, and leave all tubes and lines in place.`,
    ),
    warning(
      'Exceptions',
      '- Do not stop resuscitation on scene for hypothermia, lightning strike or pregnancy.',
    ),
  ]),
  policy('Trauma Triage and Destination', [
    text('Purpose', 'To bring each injured patient to a hospital that can treat the injury.'),
    text(
      'Transport to a trauma center for any of these',
      `- Glasgow Coma Scale ≤ 12
       - Systolic BP below 90 mmHg in an adult
       - Respiratory rate above 29 per minute in an adult
       - A penetrating injury to the head, neck or torso
       - A fall of more than 12 feet
       - Bleeding that needs a tourniquet`,
    ),
    text(
      'Policy',
      `1. Limit scene time to 10 minutes unless the patient is trapped.
       2. Notify the trauma center at least 8 minutes before arrival.
       3. Request a helicopter if ground transport would take more than 40 minutes.
       4. Go to the nearest hospital if the airway cannot be managed.`,
    ),
    table(
      ['Hospital', 'Receives'],
      [1, 1],
      [
        ['Larkspur Valley Medical Center', 'Major trauma, STEMI and stroke'],
        ['Tamarack Ridge Hospital', 'Burns and injured children'],
        ['Quillwater Community Hospital', 'Minor injuries'],
      ],
    ),
  ]),
  policy('Controlled Substances', [
    text(
      'Purpose',
      'To account for every dose of fentanyl, ketamine and midazolam from delivery to disposal.',
    ),
    text(
      'Policy',
      `1. Keep controlled substances behind two locks.
       2. Two providers must count the stock together every 12 hours.
       3. Report a wrong count or a broken seal to the duty supervisor within 1 hour.
       4. Waste any unused part of a vial in front of a witness, who signs the log.
       5. Remove a vial from service 14 days before it expires.
       6. Keep each log for 4 years.`,
    ),
    text(
      'Medication errors',
      `1. Tell the receiving physician at once.
       2. Send a written report to the medical director within 24 hours.`,
    ),
  ]),
];
