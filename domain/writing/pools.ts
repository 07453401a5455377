/** An option, and what must be absent from the section for it to be certainly wrong there. */
export type Pool = [option: string, unless: RegExp][];

export const DRUGS: Pool = [
  ['adenosine', /tachy|SVT|arrhythm|dysrhythm/i],
  ['amiodarone', /tachy|fib|arrest|arrhythm|dysrhythm/i],
  ['albuterol', /wheez|broncho|respiratory distress|kalem|allerg/i],
  ['aspirin', /chest pain|STEMI|coronary|cardiac origin/i],
  ['atropine', /brady|organophos|nerve agent|arrhythm|dysrhythm/i],
  ['calcium chloride', /kalem|channel|crush|dialysis|renal/i],
  ['dextrose', /gluc|sugar|glyc|diabet/i],
  ['diphenhydramine', /allerg|dyston|anaphyl/i],
  ['epinephrine', /shock|arrest|anaphyl|brady|perfusion|asthma|hypoten|CPR/i],
  ['furosemide', /edema|CHF|heart failure/i],
  ['glucagon', /gluc|sugar|glyc|diabet|blocker/i],
  ['ipratropium', /wheez|broncho|respiratory distress|allerg/i],
  ['lidocaine', /tachy|fib|arrest|intraosseous|arrhythm|dysrhythm/i],
  ['magnesium sulfate', /torsade|eclamp|asthma|pregnan/i],
  ['midazolam', /seiz|sedat|agitat|pacing|cardiover/i],
  ['naloxone', /opi|narcotic|overdose|altered|fentanyl|morphine/i],
  ['nitroglycerin', /chest pain|STEMI|coronary|edema|CHF/i],
  ['ondansetron', /nausea|vomit|pain/i],
  ['sodium bicarbonate', /kalem|tricyclic|crush|acidosis|arrest|overdose/i],
  ['dexamethasone', /croup|asthma|adrenal|anaphyl|allerg|wheez|steroid/i],
  ['diltiazem', /atrial|SVT|arrhythm|dysrhythm|narrow/i],
  ['oxytocin', /partum|birth|deliver|pregnan|obstet/i],
  ['ketorolac', /pain|fever/i],
  ['hydroxocobalamin', /cyan|smoke/i],
  ['tranexamic acid', /bleed|hemorrhag|trauma/i],
];

export const INDICATIONS: Pool = [
  ['Croup', /croup|epineph|methasone|airway|stridor/i],
  ['Eclampsia', /clamp|magnesium|seiz/i],
  ['Heat stroke', /heat|therm|temperature|fluid|saline/i],
  ['Hypoglycemia', /gluc|sugar|glyc|altered|dextrose/i],
  ['Acute adrenal crisis', /adrenal|predni|cortisone|methasone|shock/i],
  ['Cyanide poisoning after a house fire', /cyan|smoke|poison|airway|oxygen/i],
  ['Open fracture with a contaminated wound', /fractur|wound|trauma|pain|injur/i],
  ['Nosebleed that direct pressure does not stop', /nose|epistax|bleed|hemorrhag/i],
  ['Chemical splash to the eye', /\beye|ocular|chemical|irrigat|pain/i],
  ['Hyperkalemia', /kalem|potassium|crush|albuterol|calcium|bicarb/i],
  ['Active seizure', /seiz|epilep|eclamp/i],
  ['Dystonic reaction', /dyston|extrapyr/i],
  ['Nausea and vomiting', /nausea|vomit/i],
  ['Suspected stroke', /stroke|CVA|neuro|altered|any patient|all patients/i],
  ['Opioid overdose', /opi|narcotic|overdose|airway|ventilat/i],
  ['Symptomatic bradycardia', /brady|dysrhythm|arrhythm|cardiac|epineph|dopamine/i],
  ['Organophosphate poisoning', /organoph|nerve agent|poison|overdose|airway|seiz/i],
  ['Bronchospasm with wheezing', /wheez|broncho|respiratory|asthma|airway|epineph|magnesium/i],
  ['Cardiogenic pulmonary edema', /edema|CHF|respiratory|airway|cardiac/i],
  ['Pain from an isolated limb injury', /pain|fractur|injur|trauma/i],
  ['Chest pain of suspected cardiac origin', /chest|cardiac|coronary|pain/i],
  ['Stable narrow-complex tachycardia', /tachy|SVT|dysrhythm|arrhythm|cardiac/i],
  ['Life-threatening bleeding from an extremity', /bleed|hemorrhag|trauma|shock/i],
  ['Tricyclic overdose with a widened QRS complex', /tricyc|overdose|QRS|poison|cardiac/i],
  ['Hives and itching after exposure to a known allergen', /allerg|anaphyl|hives|epineph|diphenhyd|predni/i],
  [
    'Severe agitation that endangers the patient or the crew',
    /agitat|sedat|behav|combative|restrain|ketamine|azolam|azepam|peridol|bicarb/i,
  ],
  [
    'Ventricular fibrillation that persists after defibrillation',
    /fib|arrest|pulseless|cardiac|epineph|amiodarone|lidocaine|magnesium/i,
  ],
  ['Suspected tension pneumothorax with falling blood pressure', /pneumo|chest|shock|trauma|hypoten/i],
  [
    'Heavy vaginal bleeding that continues after delivery of the placenta',
    /bleed|hemorrhag|partum|birth|shock/i,
  ],
];

/** Each rules out some other treatment. `unless` also names the treatments that it does rule out. */
export const CONTRAINDICATIONS: Pool = [
  ['Glaucoma', /glaucoma|atropine|ipratrop|diphenhyd|ketamine|azolam|azepam|succinyl|epineph|nitro|eye/i],
  ['Hyperkalemia', /kalem|potassium|succinyl|ringer|ketorolac|ibuprofen/i],
  ['Hypoglycemia', /glyc|gluc|sugar|olol|alol|mental|conscious/i],
  [
    'Active wheezing',
    /wheez|asthma|broncho|adenosine|aspirin|olol|alol|ketorolac|ibuprofen|diphenhyd|morphine/i,
  ],
  ['Pheochromocytoma', /pheo|adrenal|glucagon|epineph|dopamine|olol|alol|ketamine|metoclop|droperidol/i],
  [
    'Myasthenia gravis',
    /myasth|magnesium|curonium|succinyl|azolam|azepam|atropine|pralidox|procainamide|neuromusc/i,
  ],
  ['Digoxin toxicity', /digoxin|digitalis|calcium|diltiazem|verapamil|adenosine|amiodarone|magnesium/i],
  ['Active peptic ulcer', /ulcer|bleed|aspirin|ketorolac|ibuprofen|NSAID|predni|methasone|heparin|charcoal/i],
  [
    'Severe liver disease',
    /liver|hepat|acetamin|amiodarone|lidocaine|ketorolac|ibuprofen|aspirin|ketamine|morphine|azepam|ondansetron/i,
  ],
  ['Known seizure disorder', /seiz|epilep|tranex|lidocaine|ketamine|peridol|metoclop|olanzapine/i],
  [
    'Congenital long QT syndrome',
    /QT|ondansetron|peridol|amiodarone|procainamide|promethazine|olanzapine|epineph|albuterol|diphenhyd|buprenorphine/i,
  ],
  [
    'Second-degree heart block',
    /block|adenosine|amiodarone|lidocaine|diltiazem|verapamil|olol|alol|magnesium|atropine|procainamide/i,
  ],
  ['Current use of anticoagulants', /coagul|bleed|thinner|aspirin|ketorolac|ibuprofen|heparin|tranex/i],
  ['History of malignant hyperthermia', /hypertherm|succinyl|intubat|paraly/i],
  ['Sildenafil taken in the past 24 hours', /afil|erectile|nitr|phosphodi|hypotens/i],
  [
    'Known Wolff-Parkinson-White syndrome',
    /wolff|WPW|adenosine|diltiazem|verapamil|olol|amiodarone|lidocaine|tachy/i,
  ],
  [
    'Stimulant use within the past few hours',
    /stimulant|cocaine|intox|olol|alol|ketamine|epineph|olanzapine/i,
  ],
  ['Deep vein thrombosis within the past month', /thromb|clot|tranex|DVT/i],
  [
    'Kidney failure that is being treated with dialysis',
    /renal|kidney|dialys|ketorolac|ibuprofen|aspirin|magnesium|morphine|succinyl|tranex|furosemide/i,
  ],
  [
    'Use of a monoamine oxidase inhibitor in the past two weeks',
    /MAO|monoamine|fentanyl|morphine|epineph|dopamine|albuterol|diphenhyd|buprenorphine/i,
  ],
  [
    'Known or suspected aortic dissection with unequal pulses in the arms',
    /aort|aspirin|heparin|ketamine|epineph|ketorolac|bleed|nitro/i,
  ],
  [
    'Suspected bowel obstruction with a distended and tender abdomen',
    /bowel|ileus|abdom|charcoal|metoclop|morphine|fentanyl|atropine|oral|\bPO\b/i,
  ],
];

/** The same, for skills. */
export const SKILL_CONTRAINDICATIONS: Pool = [
  ['Chest pain', /chest|cardiac|CPR|pac(?:e|ing)|exert/i],
  ['Intact gag reflex', /gag|airway|intubat|tube|suction/i],
  ['Severe hypothermia', /therm|cold|pac(?:e|ing)|cardiover|defib/i],
  ['Suspected hip fracture', /fractur|splint|osseous|pelvi|traction/i],
  ['Third-trimester pregnancy', /pregnan|CPR|compress|abdom|restrain/i],
  ['Known esophageal varices', /esoph|varic|airway|gastric|tube/i],
  ['Suspected pneumothorax', /pneumo|ventilat|CPAP|chest/i],
  ['Suspected basilar skull fracture', /skull|nas[ao]|fac(?:e|ial)|head|ventilat|CPAP/i],
  ['Dialysis shunt in the same arm', /dialys|venous|vein|osseous|pressure|tourniquet|access/i],
  ['Recent swallowing of a caustic substance', /caustic|airway|gastric|tube|vomit|oral/i],
  ['Infection of the skin over the sternum', /infect|stern|chest|osseous/i],
  ['Blood thinner taken within the past 24 hours', /coagul|thinner|bleed|nas[ao]|needle|incision|inject/i],
  ['Open fracture of the ankle on either side of the body', /fractur|splint|osseous|traction/i],
  ['Permanent tracheostomy that is open and working normally', /trach|airway|ventilat|CPAP|mask/i],
  ['Burn that goes all the way around the upper arm or the thigh', /burn|venous|osseous|access|pressure/i],
  [
    'Patients who have had a joint replaced within the past twelve months',
    /joint|prosthe|osseous|splint|surgery/i,
  ],
  [
    'Patients who have vomited more than once since the crew reached the scene',
    /vomit|aspirat|airway|mask|CPAP|oral|restrain/i,
  ],
];
