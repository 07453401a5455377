import type { Page } from '@playwright/test';

/** Doubles all text, as a phone's largest usual setting does. A browser has no such setting. Returns the undoing. */
export async function doubleText(page: Page) {
  const sheet = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const rules = texts.map((text, index) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.dataset.doubled = String(index);
      return `[data-doubled="${index}"] { font-size: calc(${fontSize} * 2) !important; line-height: calc(${lineHeight} * 2) !important }`;
    });
    return document.head.appendChild(
      Object.assign(document.createElement('style'), { textContent: rules.join('') }),
    );
  });
  return () => sheet.evaluate((style) => style.remove());
}

/** Text that is cut off, off screen or outside its card, and targets under 44 points. An ellipsis is deliberate, and passes. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((node) => node.checkVisibility());
    const isCutOff = (text: HTMLElement) => {
      const { textOverflow } = getComputedStyle(text);
      if (textOverflow === 'ellipsis') return false;
      const range = document.createRange();
      range.selectNodeContents(text);
      const ink = range.getBoundingClientRect();
      let scrollsDown = false;
      for (let frame: HTMLElement | null = text; frame; frame = frame.parentElement) {
        const { overflowX, overflowY, borderRightWidth } = getComputedStyle(frame);
        if (overflowX === 'auto') return false;
        scrollsDown ||= overflowY === 'auto';
        const box =
          frame === document.body
            ? new DOMRect(0, 0, innerWidth, innerHeight)
            : frame.getBoundingClientRect();
        const bounds = overflowX === 'hidden' || borderRightWidth !== '0px';
        if (bounds && (ink.left < box.left - 1 || ink.right > box.right + 1)) return true;
        if (overflowY === 'hidden' && !scrollsDown && ink.bottom > box.bottom + 2) return true;
      }
      return false;
    };
    const isSmall = (target: HTMLElement) => Math.min(target.offsetWidth, target.offsetHeight) < 44;
    return [
      ...shown('[dir="auto"]')
        .filter((text) => text.textContent && isCutOff(text))
        .map((text) => `cut off: ${text.textContent}`),
      ...shown('button, input, [role="checkbox"], [role="radio"], [role="switch"], [role="link"]')
        .filter(isSmall)
        .map((target) => `small: ${target.ariaLabel ?? target.textContent}`),
    ];
  });
}
