interface AuditOptions {
  /** The first segments of the translation keys. */
  keyGroups: string[];
  /** Enlarged text may have to break inside a long word. */
  allowsBrokenWords: boolean;
}

/** Lists the layout defects on screen. It runs in the page, so it may use nothing outside itself. */
export function findLayoutDefects({keyGroups, allowsBrokenWords}: AuditOptions): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROLS =
    'input, textarea, [role="button"], [role="checkbox"], [role="link"], [role="radio"], [role="switch"], [role="tab"]';
  const RAW_TEXT = new RegExp(
    `\\b(${keyGroups.join('|')})\\.[a-z]\\w+|\\b[a-z]+_[a-z_]+\\b|{{|\\bundefined\\b|\\bNaN\\b|\\[object`,
  );

  function getTextNodes(element: Element): Node[] {
    return [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
  }

  function findSmallTarget(element: Element) {
    const {width, height} = element.getBoundingClientRect();
    const isSmall = Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
    return (
      isSmall && element.matches(CONTROLS) && `target of ${Math.round(width)}×${Math.round(height)}`
    );
  }

  function findRawText(element: Element) {
    const text = [
      ...getTextNodes(element).map(node => node.textContent),
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
    ].join(' ');
    return RAW_TEXT.test(text) && 'raw key or value';
  }

  /** Compares with each ancestor that clips or paints, up to the nearest horizontal scroll view. */
  function findOverflow(element: Element) {
    const {left, right} = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const {overflowX, backgroundColor} = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX)) {
        return false;
      }
      const bounds = parent.getBoundingClientRect();
      const excess = Math.max(bounds.left - left, right - bounds.right);
      const isContainer =
        overflowX !== 'visible' ||
        backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        parent.matches(`html, ${CONTROLS}`);
      if (isContainer && excess > TOLERANCE) {
        return `overflows by ${Math.round(excess)}`;
      }
    }
    return false;
  }

  function findBrokenWord(element: Element) {
    const range = document.createRange();
    for (const node of allowsBrokenWords ? [] : getTextNodes(element)) {
      // The lookarounds skip the parts of e-mail addresses, which may break anywhere.
      for (const {0: word, index} of node.textContent!.matchAll(/(?<!@\S*)\p{L}{4,}(?!\S*@)/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(line => line.top)).size > 1) {
          return `line break inside "${word}"`;
        }
      }
    }
    return false;
  }

  const elements = [...document.body.querySelectorAll('*')].filter(
    element =>
      (element.matches(`${CONTROLS}, [aria-label]`) || getTextNodes(element).length > 0) &&
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"], .status-bar'),
  );
  return elements.flatMap(element => {
    const label = (element.getAttribute('aria-label') ?? element.textContent!).slice(0, 60);
    return [findSmallTarget, findRawText, findOverflow, findBrokenWord]
      .map(findDefect => findDefect(element))
      .filter(Boolean)
      .map(defect => `"${label}": ${defect}`);
  });
}
