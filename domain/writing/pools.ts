/** An option, and what must be absent from the section for it to be certainly wrong there. */
export type Pool = [option: string, unless: RegExp][];

/** For each drug, those that it is mixed up with. None can stand in for it, so none is right by another section. */
const LOOK_ALIKES: [drug: RegExp, others: string][] = [
  [/adenosine/, 'atropine, lidocaine, epinephrine, dopamine, magnesium sulfate, calcium chloride'],
  [/amiodarone|lidocaine/, 'adenosine, atropine, diltiazem, verapamil, dopamine, digoxin'],
  [/diltiazem|verapamil/, 'atropine, lidocaine, dopamine, epinephrine, nitroglycerin'],
  [/atropine/, 'adenosine, amiodarone, diltiazem, physostigmine, flumazenil, lidocaine'],
  [/epinephrine|dopamine/, 'dobutamine, phenylephrine, vasopressin, isoproterenol, ephedrine, milrinone'],
  [/albuterol|ipratropium/, 'aminophylline, budesonide, acetylcysteine, salmeterol, montelukast'],
  [/diphenhydramine/, 'promethazine, haloperidol, prochlorperazine, metoclopramide, droperidol'],
  [/naloxone/, 'flumazenil, naltrexone, physostigmine, pralidoxime, nalbuphine, acetylcysteine'],
  [/dextrose|glucagon/, 'insulin, thiamine, octreotide, flumazenil, hydrocortisone, physostigmine'],
  [
    /calcium|bicarbonate/,
    'potassium chloride, magnesium sulfate, physostigmine, procainamide, sodium thiosulfate, flumazenil',
  ],
  [/magnesium/, 'calcium gluconate, potassium chloride, procainamide, phenytoin, sodium bicarbonate'],
  [/azolam|azepam/, 'flumazenil, phenytoin, phenobarbital, levetiracetam, propofol'],
  [/nitroglycerin|furosemide/, 'nitroprusside, metoprolol, diltiazem, labetalol, hydralazine, nifedipine'],
  [/aspirin/, 'ibuprofen, ketorolac, warfarin, naproxen, acetaminophen'],
  [/ondansetron/, 'famotidine, omeprazole, meclizine, scopolamine, loperamide'],
  [/tranexamic/, 'heparin, protamine, desmopressin, vitamin K, alteplase'],
];

export function lookAlikesOf(drug: string): Pool {
  const others = LOOK_ALIKES.find(([names]) => names.test(drug))?.[1].split(', ') ?? [];
  return others.map((name) => [name, new RegExp(name, 'i')]);
}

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
    /myasth|verapamil|diltiazem|olol|caine|magnesium|curonium|succinyl|azolam|azepam|atropine|pralidox|procainamide|neuromusc/i,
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
    /QT|adenosine|verapamil|diltiazem|ondansetron|peridol|amiodarone|procainamide|promethazine|olanzapine|epineph|albuterol|diphenhyd|buprenorphine/i,
  ],
  [
    'Second-degree heart block',
    /block|caine|adenosine|amiodarone|lidocaine|diltiazem|verapamil|olol|alol|magnesium|atropine|procainamide/i,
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
  ['Facial trauma with bleeding into the airway', /fac(?:e|ial)|airway|ventilat|CPAP|mask|nas[ao]/i],
  ['Implanted pacemaker or defibrillator', /pacemaker|implant|AICD|defib|cardiover|pac(?:e|ing)/i],
  ['Permanent tracheostomy or laryngectomy stoma', /trach|airway|ventilat|CPAP|mask/i],
  ['Mastectomy with lymph node removal on the same side', /mastect|arm\b|extremit|cuff/i],
  ['History of severe COPD with home oxygen at night', /COPD|oxygen|lung/i],
  ['Suspected stroke with onset in the past 24 hours', /stroke|mental|conscious|neuro/i],
  ['Known abdominal aortic aneurysm that has not been repaired', /aort|abdom|compress|CPR/i],
];
