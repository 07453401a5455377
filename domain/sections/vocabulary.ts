/** The words of EMS documents in general. Nothing here names an agency or one of its titles. */

const anyOf = (phrases: string): string =>
  `(?:${phrases
    .trim()
    .split(/\s*[,\n]\s*/)
    .join('|')})`;
const wholly = (phrases: string): RegExp =>
  new RegExp(`^${anyOf(phrases)}(?:(?: ?[/&,-] ?| and | or | )${anyOf(phrases)})*$`, 'i');

const OPENERS = `purpose, authority, (?:clinical )?indications?, class, classification, actions?, history, background
  pharmacologic(?:al)?(?: category| effects?)?, pharmacology, mechanism of action, description, overview, aliases
  inclusion criteria, patient care goals?, recognition, definitions?, rationale, introduction`;

/** The heading with which a protocol, a monograph or a policy tends to begin. */
export const OPENING_HEADING = new RegExp(`^${anyOf(OPENERS)}(?: and \\w+)?(?::|$)`, 'i');

/** Headings that are found inside a section. */
export const INNER_HEADING = wholly(`${OPENERS}
  (?:relative |absolute )?contra-?indications?, precautions?, cautions?, warnings?, (?:side|adverse|expected) (?:effects?|reactions?)
  (?:special|key|additional|other|general|clinical) (?:considerations?|notes?|points|information), considerations?
  notes?, pearls, comments?, references?, documentation, complications?, equipment, technique, steps, criteria
  signs?, symptoms?, differentials?, assessment, treatments?, management, interventions?, (?:standing |base hospital |base )?orders?
  dos(?:e|es|age|ing), routes?, onset, duration, administration, principles?, scope, requirements?, exceptions?
  adults?, pediatrics?, peds, bls, als, ils, emr, emt, aemt, paramedics?, basic, advanced, intermediate, life support
  providers?, all, only, yes, no, table, figure, legend, key, important, english, draft, continued`);

/** Says what kind of document or chapter this is, and no more. */
export const KIND_OF_DOCUMENT = wholly(`
  polic(?:y|ies), procedures?, protocols?, guidelines?, manual, section, standards?, standing orders?, treatment
  patient care, pre-?hospital(?: care)?, field, clinical, adult, pediatric, general, medical, ems, als, bls, skills?
  operations?, operational, administrative, state(?:wide)?, regional, appendix, program, reference`);

/** Dates, numbers, signatures and addresses around the edge of a page. */
export const PAPERWORK =
  /^(?:effective|revis(?:ed|ion)|rev\b|review(?:ed)?\b|approv(?:ed|al)(?: by\b| date|:|$)|initial date|issued?\b|dated?\b|last |next review|original date|updated?\b|supersedes|implement(?:ed|ation date)|version|page\b|number\b|signature|signed|adopted|copyright)|\b(?:M\.D\.|, MD\b|, DO\b|medical director$|signature on file|www\.|https?:)|@|©|\d{1,2}\/\d{1,2}\/\d{2}|\b(?:january|february|march|april|may|june|july|august|september|october|november|december),? (?:\d{1,2},? )?\d{4}/i;

/** Ends the name of a body that issues protocols. */
export const ORGANISATION =
  /\b(?:county|agency|department|dept\.|bureau|division of|office of|state of|city of|region(?:al)? \w+ council|public health|health services|emergency medical services|ems (?:authority|system|region|council|division|program)$|fire(?: &| and|-|\/)? ?(?:rescue|district|ems)|ambulance (?:service|district))\b/i;

export const CONTENTS_TITLE =
  /^(?:.{0,40} )?table of contents?(?: .{0,30})?$|^(?:(?:section|chapter) )?contents$|^(?:(?:.{0,30} )?(?:protocols?|procedures?|polic(?:y|ies)|medications?|drugs?|section|alphabetical|guidelines?) )?index$/i;

/** Pages about the document itself. */
export const HOUSEKEEPING_TITLE =
  /^(?:\w+ ){0,2}(?:(?:revisions?|changes?|updates?|version|amendments?|document) (?:log|history|record|summary|list|tracking|control)|(?:summary|record|log|list|table|history) of (?:\w+ )?(?:changes|revisions|updates|amendments)|change ?log|acknowledge?ments?|signature page|approval page|foreword|preface|dedication)$|^(?:revisions|what['’]s new)$/i;

export const LEFT_BLANK =
  /\b(?:intentionally|purposely) (?:left )?blank|\bleft blank\b|^(?:blank(?: page)?|reserved(?: for future use)?)$/i;

/** Statewide protocols are often headed by the state's name alone. */
export const STATE = new RegExp(
  `^${anyOf(`Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida, Georgia, Hawaii
  Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota
  Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York, North Carolina
  North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas
  Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming`)}$`,
  'i',
);
