import { counted } from '@/domain/plural';

import { feedbackPath, loadFeedback, type ReceivedFeedback } from './feedbackFile';

/** A stranger wrote this text: it may neither drive the terminal nor pass for the next report. */
const indented = (text: string) => text.replace(/(?!\n)[\p{Cc}\p{Bidi_C}]/gu, ' ').replace(/^/gm, '    ');

function described({ receivedAt, type, text, device = {} }: ReceivedFeedback): string {
  const details = Object.entries(device).map(([name, value]) => `${name}: ${value}`);
  return [`${receivedAt}  ${type}`, ...[text, ...details].map(indented)].join('\n');
}

export async function listFeedback(dataDir: string): Promise<string> {
  const reports = await loadFeedback(dataDir);
  return [...reports.map(described), `${counted(reports.length, 'report')} in ${feedbackPath(dataDir)}`].join(
    '\n\n',
  );
}
