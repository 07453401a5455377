import fc from 'fast-check';
import { expect, it } from 'vitest';

import { bareTitle, readableCase, titleKey } from '@/domain/sections/titleText';

it.each([
  ['214 Snakebite', 'Snakebite'],
  ['4.12 Snakebite', 'Snakebite'],
  ['E-7 – Snakebite', 'Snakebite'],
  ['Protocol 40-B2: Snakebite', 'Snakebite'],
  ['Snakebite (214)', 'Snakebite'],
  ['SUBJECT: Snakebite', 'Snakebite'],
  ["Snakebite (cont'd)", 'Snakebite'],
  ['Snakebite – Page 2 of 3', 'Snakebite'],
  ['12 Lead ECG', '12 Lead ECG'],
  ['310 12-Lead ECG', '12-Lead ECG'],
  ['911 Dispatch', '911 Dispatch'],
  ['IV Access', 'IV Access'],
  ['COVID-19', 'COVID-19'],
  ['Dextrose 10%', 'Dextrose 10%'],
  ['Heart Rate > 150', 'Heart Rate > 150'],
])('finds the title in %j', (printed, title) => {
  expect(bareTitle(printed)).toBe(title);
});

it.each([
  ['CARE OF THE NEWBORN', 'Care of the Newborn'],
  ['COPD/CHF AND CPAP', 'COPD/CHF and CPAP'],
  ['SUDDEN INFANT COLLAPSE (SUPC)', 'Sudden Infant Collapse (SUPC)'],
  ["LACTATED RINGER'S", "Lactated Ringer's"],
  ['Use of EtCO2', 'Use of EtCO2'],
])('sets %j for reading', (printed, title) => {
  expect(readableCase(printed)).toBe(title);
});

it('changes nothing but case when it sets a title for reading', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(readableCase(text).toLowerCase()).toBe(text.toLowerCase());
      expect(titleKey(readableCase(text))).toBe(titleKey(text));
    }),
  );
});
