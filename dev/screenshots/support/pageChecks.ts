// Playwright serializes these functions and runs them in the page, so they are self-contained.

/** Resolves once fonts and images have loaded and the DOM is unchanged for consecutive frames. */
export async function waitForStableLayout(): Promise<void> {
  const STABLE_FRAME_COUNT = 4;
  await document.fonts.ready;
  let frameCount = 0;
  const observer = new MutationObserver(() => (frameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (frameCount < STABLE_FRAME_COUNT || [...document.images].some(image => !image.complete)) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
  }
  observer.disconnect();
}

export function listControlViolations(minTargetSize: number): string[] {
  const nativeControls = 'button, input, textarea, a[href]';
  const controls = [
    ...document.querySelectorAll<HTMLElement>(
      `${nativeControls}, [tabindex="0"]:not([role=presentation], [role=none])`,
    ),
  ].filter(element => element.checkVisibility({ visibilityProperty: true }));

  return controls.flatMap(control => {
    const label = control instanceof HTMLInputElement ? control.labels?.[0] : control;
    // Icon glyphs are private-use characters, and name nothing.
    const name = control.ariaLabel ?? label?.textContent.replace(/\p{Co}/gu, '').trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    return [
      !control.role && !control.matches(nativeControls) && 'has no role',
      !name && 'has no accessible name',
      Math.min(width, height) < minTargetSize && `is ${width}x${height}, below ${minTargetSize}`,
    ].flatMap(problem => (problem ? `control "${name || control.outerHTML}" ${problem}` : []));
  });
}

/** Text may leave its ancestors' boxes only behind an ellipsis or in a horizontal scroll view. */
export function listOverflowViolations(): string[] {
  const TOLERANCE = 1;

  function measureOverflow(text: DOMRect, ancestor: Element | null): number {
    if (!ancestor) return 0;
    const { display, overflowX, textOverflow } = getComputedStyle(ancestor);
    if (overflowX === 'auto') return 0;
    if (display === 'contents') return measureOverflow(text, ancestor.parentElement);
    const box = ancestor.getBoundingClientRect();
    if (textOverflow === 'ellipsis') return measureOverflow(box, ancestor.parentElement);
    const outerOverflow = measureOverflow(text, ancestor.parentElement);
    return Math.max(box.left - text.left, text.right - box.right, outerOverflow);
  }

  const violations: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    // Words are measured separately, because the space at a line break may hang outside the box.
    for (const { 0: word, index } of node.textContent?.matchAll(/\S+/g) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const overflow = measureOverflow(range.getBoundingClientRect(), node.parentElement);
      if (overflow > TOLERANCE) violations.push(`"${word}" overflows by ${Math.ceil(overflow)} px`);
    }
  }
  return violations;
}
