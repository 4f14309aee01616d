/**
 * Describes each text on the topmost screen or sheet that is cut off, leaves its container or
 * breaks inside a word. It runs in the page, so it can use nothing outside its own body.
 *
 * Text that matches `userTextPattern` may be shortened or broken, but may not overflow.
 */
export function listLayoutFaults(userTextPattern: RegExp): string[] {
  const TOLERANCE = 1.5;
  const MIN_SCROLL_HEIGHT_RATIO = 0.35;
  // A wider word fits on no line of a card, so it has to break.
  const MAX_WORD_WIDTH = window.innerWidth - 64;

  function overflowsContainer(element: Element): boolean {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    let isInScrollView = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      if (overflowX === 'auto' || parent === document.body) {
        return false;
      }
      isInScrollView ||= overflowY === 'auto';
      const isOutsideWidth = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
      const isOutsideHeight = top < bounds.top - TOLERANCE || bottom > bounds.bottom + TOLERANCE;
      const isClipped = overflowY === 'hidden' && !isInScrollView && isOutsideHeight;
      if (isClipped || (isOutsideWidth && hasVisibleEdge(parent))) {
        return true;
      }
    }
    return false;
  }

  function hasVisibleEdge(element: Element): boolean {
    const { overflowX, backgroundColor, borderRightWidth } = getComputedStyle(element);
    return (
      overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)' || borderRightWidth !== '0px'
    );
  }

  function isTruncated(element: Element): boolean {
    const { overflowX, fontSize } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    return overflowX !== 'visible' && (element.scrollWidth > element.clientWidth || hasHiddenLine);
  }

  function hasBrokenWord(node: Node): boolean {
    return [...String(node.textContent).matchAll(/[\p{L}\p{N}]+/gu)].some(match => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const fragments = [...range.getClientRects()];
      const width = fragments.reduce((sum, fragment) => sum + fragment.width, 0);
      return fragments.length > 1 && width <= MAX_WORD_WIDTH;
    });
  }

  function isPlaceholderTruncated(input: HTMLInputElement): boolean {
    const { fontSize, fontFamily, letterSpacing, paddingLeft, paddingRight } =
      getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    Object.assign(context, { font: `${fontSize} ${fontFamily}`, letterSpacing });
    const innerWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return input.value === '' && context.measureText(input.placeholder).width > innerWidth;
  }

  function findFault(element: Element): string | null {
    if (element instanceof HTMLInputElement) {
      return isPlaceholderTruncated(element)
        ? `Truncated placeholder: ${element.placeholder}`
        : null;
    }
    if (getComputedStyle(element).overflowY === 'auto') {
      const minHeight = Math.min(
        element.scrollHeight,
        window.innerHeight * MIN_SCROLL_HEIGHT_RATIO,
      );
      return element.clientHeight < minHeight - TOLERANCE
        ? `Scroll view of only ${element.clientHeight} pt`
        : null;
    }
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    const text = String(element.textContent);
    if (textNodes.length === 0) {
      return null;
    }
    if (overflowsContainer(element)) {
      return `Overflow: ${text}`;
    }
    if (userTextPattern.test(text)) {
      return null;
    }
    if (isTruncated(element)) {
      return `Truncated: ${text}`;
    }
    return textNodes.some(hasBrokenWord) ? `Broken word: ${text}` : null;
  }

  const root = [...document.querySelectorAll('#root, [aria-modal]')].at(-1)!;
  const elements = [...root.querySelectorAll(':not(textarea)')].filter(element =>
    element.checkVisibility(),
  );
  return [...new Set(elements.flatMap(element => findFault(element) ?? []))];
}
