/** Describes each control that is smaller than 48 × 48 dp, or whose accessible name contains an icon's glyph. */
export function findControlProblems(page) {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'link'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((controls) => {
      const MIN_TARGET_SIZE = 48;

      function getName(node) {
        if (node.nodeType === Node.TEXT_NODE) return node.data;
        return node.ariaHidden === 'true'
          ? ''
          : (node.ariaLabel ?? [...node.childNodes].map(getName).join(''));
      }

      return controls.flatMap((control) => {
        const { offsetWidth: width, offsetHeight: height } = control;
        const name = getName(control);
        if (/\p{Private_Use}/u.test(name)) return `"${name}" contains an icon glyph`;
        return Math.min(width, height) < MIN_TARGET_SIZE ? `"${name}" is ${width} × ${height}` : [];
      });
    });
}

/** Describes each text that is truncated, leaves the window or breaks inside a word or a code such as SO-00042. */
export function findTextProblems(page) {
  return page
    .getByRole('main')
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isBroken(textNode, { 0: word, index }) {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const boxes = [...range.getClientRects()];
        return boxes.some((box) => box.top > boxes[0].top + boxes[0].height / 2);
      }

      function canScrollHorizontally(element) {
        return (
          element !== null &&
          (getComputedStyle(element).overflowX === 'auto' || canScrollHorizontally(element.parentElement))
        );
      }

      return elements.flatMap((element) => {
        const { firstChild: textNode, textContent: text } = element;
        if (textNode?.nodeType !== Node.TEXT_NODE || element.closest('[inert]')) return [];
        const { left, right } = element.getBoundingClientRect();
        const isOverflowing =
          element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
        if (element.clientWidth > 0 && isOverflowing) return `"${text}" is truncated`;
        if ((left < 0 || right > innerWidth) && !canScrollHorizontally(element))
          return `"${text}" leaves the window`;
        return [...textNode.data.matchAll(/(?:[\p{L}\p{N}.,]|-(?=\d))+/gu)]
          .filter((match) => isBroken(textNode, match))
          .map(([word]) => `"${word}" breaks across lines`);
      });
    });
}
