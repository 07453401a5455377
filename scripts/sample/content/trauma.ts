import { byAge, byLevel, inChapter, text, warning } from './model';

const protocol = inChapter('Treatment Protocols', 'Treatment');
const adultProtocol = inChapter('Adult Treatment Protocols', 'Treatment');

export const TRAUMA = [
  protocol('Pain Management', [
    text('Assessment', '- Record a pain score before each dose, and again 5 minutes after it.'),
    byAge({
      EMT: [
        `- Splint, pad and raise an injured limb.
         - Apply a cold pack for up to 20 minutes.
         - For mild pain, give acetaminophen 650 mg PO.`,
        `- Splint, pad and raise an injured limb.
         - For mild pain, give acetaminophen 15 mg/kg PO, maximum 650 mg.`,
      ],
      AEMT: ['- For moderate pain, give ketorolac 15 mg IV/IM, once.', '- Do not give ketorolac to a child.'],
      Paramedic: [
        `- For severe pain, give fentanyl 1 mcg/kg IV.
           -- Maximum single dose 75 mcg.
           -- May repeat every 10 minutes.
         - If opioids are unsuitable, give ketamine 0.25 mg/kg IV over 5 minutes, maximum 25 mg.`,
        `- For severe pain, give fentanyl 1.5 mcg/kg IN.
           -- Maximum single dose 75 mcg.
           -- May repeat once after 10 minutes.`,
      ],
    }),
    warning(
      'Contraindications to ketorolac',
      `- Kidney disease
       - Pregnancy
       - Use of an anticoagulant`,
    ),
  ]),
  protocol('Hemorrhage and Shock', [
    text('Priorities', '- Stop the bleeding, keep the patient warm and leave the scene early.'),
    byAge({
      EMT: [
        `- Apply a tourniquet for life-threatening bleeding from a limb.
         - Pack a groin or armpit wound and hold pressure for 3 minutes.
         - Bind a suspected pelvic fracture.`,
        `- Apply a tourniquet for life-threatening bleeding from a limb.
         - Pack a groin or armpit wound and hold pressure for 3 minutes.`,
      ],
      AEMT: [
        `- If systolic BP is below 80 mmHg, give normal saline 250 mL IV/IO.
           -- May repeat to a maximum total of 1,000 mL.`,
        '- For signs of shock, give normal saline 10 mL/kg IV/IO, maximum 250 mL.',
      ],
      Paramedic: [
        '- For hemorrhagic shock, give tranexamic acid 2 g IV over 10 minutes.',
        '- By base physician order only: give tranexamic acid 15 mg/kg IV, maximum 1 g.',
      ],
    }),
    warning(
      'Contraindications to tranexamic acid',
      `- Injury more than 3 hours old
       - Known blood clot in a leg or lung`,
    ),
  ]),
  adultProtocol('Head Injury', [
    text('Priorities', '- A single episode of hypoxia or hypotension worsens a brain injury. Prevent both.'),
    byLevel({
      EMT: `- Give oxygen at 15 L/min by non-rebreather mask.
       - Restrict spinal motion if there is neck pain, numbness or altered mental status.
       - Record the Glasgow Coma Scale every 5 minutes.
       - If breathing is inadequate, ventilate at 10 breaths per minute.
       - Ask whether the patient takes an anticoagulant.`,
      AEMT: `- If systolic BP is below 110 mmHg, give normal saline 500 mL IV/IO.
       - Check blood glucose.`,
      Paramedic: `- Keep EtCO2 at 35–40 mmHg.
       - For signs of herniation, give 3% saline 250 mL IV over 10 minutes.`,
    }),
    warning('Precautions', '- Do not use a nasal airway if the middle of the face is fractured.'),
  ]),
  protocol('Burns', [
    text(
      'Assessment',
      `- Count only partial-thickness and full-thickness burns in the burned area.
       - Hoarseness, or soot in the mouth, suggests an airway burn.
       - Go to a burn center for burns over 15% of body surface area.`,
    ),
    byAge({
      EMT: [
        `- Cool a thermal burn with running water for 10 minutes.
         - Flush a chemical burn with water for 20 minutes.
         - Remove rings, and cover with a dry sheet.`,
        `- Cool a thermal burn with running water for 5 minutes.
         - Cover with a dry sheet and keep the child warm.`,
      ],
      AEMT: [
        "- For a major burn, give lactated Ringer's 500 mL IV over 60 minutes.",
        "- For a major burn, give lactated Ringer's 10 mL/kg IV over 60 minutes, maximum 250 mL.",
      ],
      Paramedic: [
        '- For smoke inhalation with altered mental status, give hydroxocobalamin 5 g IV over 15 minutes.',
        '- For smoke inhalation with altered mental status, give hydroxocobalamin 70 mg/kg IV, maximum 5 g.',
      ],
    }),
    warning('Precautions', '- Do not put ice or ointment on a burn.'),
  ]),
];
