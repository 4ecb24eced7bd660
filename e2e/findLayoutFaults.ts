/**
 * Runs in the page, so it must not refer to anything outside itself.
 * `usableArea` is the safe area, or its part below the hinge.
 */
export function findLayoutFaults(usableArea: {
  top: number;
  bottom: number;
  left: number;
  right: number;
}) {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const faults: string[] = [];

  const isExposed = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const controls = [
    ...document.querySelectorAll('button, [role=radio], [role=switch], [role=slider], [role=link]'),
  ].filter(isExposed);

  for (const control of controls) {
    control.scrollIntoView({ block: 'center' });
    const name = control.ariaLabel;
    const rect = control.getBoundingClientRect();
    const centerY = rect.top + rect.height / 2;

    if (Math.min(rect.width, rect.height) < MIN_TARGET_SIZE - TOLERANCE)
      faults.push(`"${name}" is under 44 points`);
    if (rect.left < usableArea.left - TOLERANCE || rect.right > usableArea.right + TOLERANCE) {
      faults.push(`"${name}" overflows sideways`);
    }
    if (centerY < usableArea.top || centerY > usableArea.bottom)
      faults.push(`"${name}" is outside the usable area`);

    const getControlAt = (y: number) => {
      const element = document.elementFromPoint(rect.left + rect.width / 2, y);
      return controls.find((other) => other.contains(element));
    };
    if (getControlAt(centerY) !== control) faults.push(`"${name}" is unreachable`);

    for (const other of controls) {
      const otherRect = other.getBoundingClientRect();
      const left = Math.max(rect.left, otherRect.left) + TOLERANCE;
      const top = Math.max(rect.top, otherRect.top) + TOLERANCE;
      const right = Math.min(rect.right, otherRect.right) - TOLERANCE;
      const bottom = Math.min(rect.bottom, otherRect.bottom) - TOLERANCE;
      if (other === control || left >= right || top >= bottom) continue;
      // A part that a scroll view clips is not at the point, so it does not count.
      const elements = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
      if (elements.includes(control) && elements.includes(other))
        faults.push(`"${name}" overlaps "${other.ariaLabel}"`);
    }
  }

  for (const element of [...document.querySelectorAll('#root [dir=auto]')].filter(isExposed)) {
    const { left, right } = element.getBoundingClientRect();
    const isClipped = element.scrollWidth > element.clientWidth + TOLERANCE;
    if (isClipped || left < 0 || right > innerWidth)
      faults.push(`Text "${element.textContent}" is clipped`);

    for (const node of element.childNodes) {
      for (const word of node instanceof Text ? node.data.matchAll(/\w+/g) : []) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getClientRects().length > 1) faults.push(`Word "${word[0]}" breaks across lines`);
      }
    }
  }
  return faults;
}
