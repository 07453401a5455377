import { inChapter, text, warning, type Outline, type SampleSection } from './model';

interface Skill {
  level: string;
  indications: Outline;
  contraindications: Outline;
  steps: Outline;
  complications: Outline;
}

const procedure = (title: string, skill: Skill): SampleSection =>
  inChapter('Procedures', 'Procedure')(title, [
    text('Indications', skill.indications),
    warning('Contraindications', skill.contraindications),
    { kind: 'bands', heads: [], bands: [{ level: skill.level, cells: [skill.steps] }] },
    text('Complications', skill.complications),
  ]);

export const PROCEDURES = [
  procedure('Continuous Positive Airway Pressure', {
    level: 'EMT',
    indications:
      '- Severe respiratory distress from pulmonary edema, asthma or COPD in an adult who is awake.',
    contraindications: `- Systolic BP below 95 mmHg
      - Vomiting
      - Suspected pneumothorax
      - Unable to follow commands`,
    steps: `1. Sit the patient upright and explain the mask.
      2. Start at a pressure of 5 cmH2O.
      3. Hold the mask in place until the patient accepts it, then fasten the straps.
      4. If distress continues, raise the pressure every 5 minutes, to a maximum of 12 cmH2O.
      5. Record vital signs every 5 minutes.
      6. If the patient becomes drowsy, remove the mask and ventilate with a bag-valve mask.`,
    complications: '- Hypotension\n- Air in the stomach\n- Pneumothorax',
  }),
  procedure('Tourniquet Application', {
    level: 'EMT',
    indications: '- Life-threatening bleeding from an arm or leg.\n- Amputation above the wrist or ankle.',
    contraindications: '- A wound of the neck, armpit or groin\n- Bleeding that direct pressure controls',
    steps: `1. Place the tourniquet 3 inches above the wound, and not over a joint.
      2. Tighten until the bleeding stops and the distal pulse is gone.
      3. If bleeding continues after 60 seconds, apply a second tourniquet above the first.
      4. Write the time on the tourniquet and leave it uncovered.
      5. Check the wound every 5 minutes and after each move.
      6. Contact the base physician if the tourniquet has been on for more than 90 minutes.`,
    complications: '- Severe pain\n- Nerve injury\n- More bleeding, if it is too loose',
  }),
  procedure('Intraosseous Access', {
    level: 'AEMT',
    indications: '- Cardiac arrest.\n- Shock, when an IV cannot be started within 90 seconds.',
    contraindications: `- Fracture of the chosen bone
      - Infection at the site
      - Artificial joint near the site
      - An attempt in the same bone in the past 48 hours`,
    steps: `1. Choose the proximal humerus or the proximal tibia, and clean the skin.
      2. Push the needle through the skin until it touches bone.
      3. Drill until resistance drops, then remove the stylet.
      4. For an adult who is awake, give lidocaine 40 mg IO over 2 minutes.
      5. For a child who is awake, give lidocaine 0.5 mg/kg IO, maximum 20 mg.
      6. Flush the needle, secure it and watch the limb for swelling.`,
    complications: '- Fluid leaking into the tissue\n- Fracture\n- Infection',
  }),
  procedure('Needle Decompression', {
    level: 'Paramedic',
    indications: `- Suspected tension pneumothorax: absent breath sounds on one side, with shock.
      - Cardiac arrest after an injury to the chest.`,
    contraindications: '- Simple pneumothorax with no sign of shock',
    steps: `1. Find the fifth intercostal space at the anterior axillary line, and clean the skin.
      2. For an adult, use a 10 gauge needle.
      3. For a child, use a 16 gauge needle.
      4. Insert the needle over the top of the rib, at 90 degrees to the chest wall.
      5. Hold it in place for 5 seconds, then remove the needle and leave the catheter.
      6. Make no more than 2 attempts on each side.`,
    complications: '- Bleeding\n- Injury to the lung\n- A blocked or kinked catheter',
  }),
  procedure('Transcutaneous Pacing', {
    level: 'Paramedic',
    indications:
      '- Bradycardia with poor perfusion in an adult, when atropine has failed or cannot be given.',
    contraindications: '- Asystole\n- Body temperature below 30 °C',
    steps: `1. Place the pads on the front and back of the chest, and attach the limb leads.
      2. Set the rate to 70 per minute.
      3. Start the current at 30 mA.
      4. Raise the current until each spike is followed by a wide QRS complex.
      5. Confirm capture at the femoral pulse.
      6. If the patient is awake and systolic BP is above 100 mmHg, give midazolam 2 mg IV.`,
    complications: '- Pain\n- Skin burns\n- Loss of capture during a move',
  }),
];
