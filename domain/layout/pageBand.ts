import type { Line, PageLayout } from './pageLayout';
import { sharesLine } from './spans';

const LABEL = /^(patient )?(weight|age)( range| group)?:/i;
const RANGE = /\d\s*(kg|lbs?|years?|yrs?|months?|mos?)\b/i;
/** A share of the page's height. */
const TOP = 0.3;

/** "Weight range: 8-14 kg" at the top of a dosing card, on which every dose is for that child alone. */
export function bandsOn({ lines, height }: PageLayout): string[] {
  const valueBeside = (label: Line): Line | undefined =>
    lines
      .filter((line) => line.left > label.left && sharesLine(line, label) && RANGE.test(line.text))
      .sort((a, b) => a.left - b.left)[0];
  return lines.flatMap((line) => {
    const label = line.top < height * TOP && !line.marker ? LABEL.exec(line.text)?.[0] : undefined;
    if (!label) return [];
    if (RANGE.test(line.text)) return line.text.length < 50 ? [line.text] : [];
    const value = valueBeside(line);
    return value ? [`${label} ${value.text}`] : [];
  });
}
