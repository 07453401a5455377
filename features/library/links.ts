import { router } from 'expo-router';

export function openPage(protocolId: string, page: number, quote?: string): void {
  router.navigate({ pathname: '/viewer', params: { protocolId, page, ...(quote && { quote }) } });
}

export function openSection(id: string, passage?: number): void {
  router.navigate({ pathname: '/section/[id]', params: { id, ...(passage !== undefined && { passage }) } });
}

/** No sections means the whole protocol. */
export function openStudy(
  pathname: '/quiz/setup' | '/scenario/start',
  protocolId: string,
  sectionIds: string[],
): void {
  const chosen = sectionIds.length > 0 && { sectionIds: sectionIds.join() };
  router.navigate({ pathname, params: { protocolId, ...chosen } });
}
