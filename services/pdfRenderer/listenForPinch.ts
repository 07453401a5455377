/** A place in the element's visible area. */
export interface Point {
  x: number;
  y: number;
}

const WHEEL_TO_DOUBLE = 200;

/** Two fingers, or a trackpad's pinch, which arrives as the wheel with Ctrl held. Returns how to stop. */
export function listenForPinch(
  element: HTMLElement,
  zoomBy: (factor: number, about: Point) => void,
): () => void {
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  const inElement = (x: number, y: number): Point => {
    const { left, top } = element.getBoundingClientRect();
    return { x: x - left, y: y - top };
  };
  let lastSpread = 0;

  const onTouch = (event: TouchEvent): void => {
    const [first, second] = [event.touches[0], event.touches[1]];
    const spread =
      first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : 0;
    if (first && second && event.type === 'touchmove' && lastSpread > 0 && spread > 0) {
      if (event.cancelable) event.preventDefault();
      const middle = inElement((first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2);
      zoomBy(spread / lastSpread, middle);
    }
    lastSpread = spread;
  };
  for (const type of ['touchstart', 'touchmove', 'touchend'] as const)
    element.addEventListener(type, onTouch, options);

  element.addEventListener(
    'wheel',
    (event) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomBy(2 ** (-event.deltaY / WHEEL_TO_DOUBLE), inElement(event.clientX, event.clientY));
    },
    options,
  );
  return () => listening.abort();
}
