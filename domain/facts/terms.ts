/** Sets of things that exclude one another. A row is the name used as an option, then the pattern that finds it. */
const SETS = {
  position: [
    ['supine', 'supine'],
    ['prone', 'prone'],
    ['left lateral', 'left lateral(?: recumbent| decubitus)?|recovery(?= position)'],
    ['Trendelenburg', 'trendelenburg|head[- ]down'],
    ['knee-chest', 'knee[- ](?:to[- ])?chest'],
    ['upright', "upright|(?:semi[- ]|high[- ])?fowler'?s?"],
  ],
  destination: [
    ['trauma center', 'trauma (?:receiving )?(?:center|facility)'],
    ['burn center', 'burn (?:receiving )?(?:center|facility)'],
    ['stroke center', 'stroke (?:receiving )?(?:center|facility)'],
    ['STEMI center', '(?:STEMI|cardiac|PCI) (?:receiving )?(?:center|facility)'],
    ['hyperbaric facility', 'hyperbaric (?:chamber|facility)'],
    ['psychiatric facility', 'psychiatric (?:facility|hospital)'],
    ['urgent care clinic', 'urgent care(?: clinic| center)?'],
  ],
  'injection site': [
    ['lateral thigh', '(?:antero)?lateral thigh'],
    ['deltoid', 'deltoid'],
    ['buttock', 'buttocks?|glute\\w+'],
    ['inner forearm', 'inner forearm'],
    ['abdominal wall', 'abdominal wall'],
  ],
  'pulse site': [
    ['carotid', 'carotid(?= pulse| artery)'],
    ['brachial', 'brachial(?= pulse| artery)'],
    ['radial', 'radial(?= pulse| artery)'],
    ['femoral', 'femoral(?= pulse| artery)'],
    ['popliteal', 'popliteal(?= pulse| artery)'],
  ],
  landmark: [
    ['midclavicular', 'mid-? ?clavicular'],
    ['midaxillary', 'mid-? ?axillary'],
    ['anterior axillary', 'anterior axillary'],
    ['parasternal', 'parasternal'],
    ['midscapular', 'mid-?scapular'],
    ['posterior axillary', 'posterior axillary'],
  ],
  dressing: [
    ['dry', 'dry(?=,? (?:sterile |clean )?dressing)'],
    ['moist', '(?:moist|wet)(?=,? (?:sterile |clean )?dressing)'],
    ['occlusive', 'occlusive(?= dressing)'],
    ['pressure', 'pressure(?= dressing)'],
    ['hemostatic', 'hemostatic(?= dressing)'],
  ],
  maneuver: [
    ['jaw thrust', 'jaw[- ]thrust'],
    ['head-tilt chin-lift', 'head[- ]tilt[, /-]*chin[- ]lift'],
    ['abdominal thrusts', 'abdominal thrusts|heimlich'],
    ['chest thrusts', 'chest thrusts'],
    ['back blows', 'back (?:blows|slaps)'],
    ['blind finger sweeps', 'blind finger sweeps?'],
    ['cricoid pressure', 'cricoid pressure|sellick'],
  ],
  device: [
    ['tourniquet', 'tourniquet'],
    ['traction splint', 'traction splint'],
    ['pelvic binder', 'pelvic (?:binder|sling)'],
    ['chest seal', 'chest seal'],
    ['sling and swathe', 'sling and swathe?'],
    ['elastic bandage', 'elastic bandage'],
    ['cold pack', '(?:cold|ice) pack'],
  ],
  'rhythm therapy': [
    ['synchronized cardioversion', '(?:synchronized )?cardioversion'],
    ['defibrillation', 'defibrillation'],
    ['transcutaneous pacing', '(?:transcutaneous |external )?(?:cardiac )?pacing|TCP'],
    ['vagal maneuvers', '(?:vagal|valsalva)(?: maneuvers?)?'],
  ],
  therapy: [
    ['needle decompression', '(?:needle|chest|pleural) (?:decompression|thoracostomy)'],
    ['gastric decompression', 'gastric decompression'],
    ['cricothyrotomy', 'cricothyro(?:ido)?tomy'],
    ['CPAP', 'CPAP'],
    ['cooling measures', '(?:active |aggressive )?cooling(?: measures)?'],
    ['warming measures', '(?:active )?(?:re)?warming(?: measures)?'],
  ],
} as const;

export interface Term {
  set: string;
  name: string;
  pattern: RegExp;
  /** Finds any talk of it, however loose. */
  mention: RegExp;
}

export const TERMS: readonly Term[] = Object.entries(SETS).flatMap(([set, rows]) =>
  rows.map(([name, pattern]) => ({
    set,
    name,
    pattern: new RegExp(`\\b(?:${pattern})\\b`, 'i'),
    mention: new RegExp(`\\b(?:${pattern.replace(/\(\?=.*$/, '')})`, 'i'),
  })),
);
