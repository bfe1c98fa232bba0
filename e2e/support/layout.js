const SMALLEST_CONTROL = 56;
// Characters inside running text may be smaller.
const MAY_BE_SMALL = '[data-testid^="spot-text-"]';

/** Runs in the page. */
function findFaults(root, { least, mayBeSmall }) {
  const SLACK = 1.5;
  const screen = new DOMRect(0, 0, innerWidth, innerHeight);
  const lineOf = (element) => (element ? [element, ...lineOf(element.parentElement)] : []);
  const overflowOf = (element) => getComputedStyle(element).overflow;
  const shows = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const sticksOut = (box, frame) =>
    Math.max(frame.left - box.left, frame.top - box.top, box.right - frame.right, box.bottom - frame.bottom) > SLACK;

  /** What scrolls can be brought into view, so only the frames inside the scroller hold it. */
  function placeFaults(element, box) {
    const line = lineOf(element);
    const scroller = line.findIndex((each) => /auto|scroll/.test(overflowOf(each)));
    const frames = line.slice(0, scroller < 0 ? undefined : scroller).filter((each) => overflowOf(each) === 'hidden');
    const offScreen = scroller < 0 && sticksOut(box, screen);
    const clipped = !offScreen && frames.some((frame) => sticksOut(box, frame.getBoundingClientRect()));
    return { scrolls: scroller >= 0, faults: { 'off screen': offScreen, clipped } };
  }

  function controlFaults(control) {
    const box = control.getBoundingClientRect();
    const { scrolls, faults } = placeFaults(control, box);
    const onTop = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
    return {
      ...faults,
      'too small': !control.matches(mayBeSmall) && Math.min(box.width, box.height) < least - 0.5,
      unlabelled: !control.ariaLabel,
      covered: !scrolls && !control.ariaDisabled && !control.contains(onTop),
    };
  }

  function textFaults(element) {
    const range = new Range();
    range.selectNodeContents(element);
    const { x, y, width, height } = range.getBoundingClientRect();
    // A line's box is taller than its ink.
    const leading = range.getClientRects()[0].height * 0.15;
    return placeFaults(element, new DOMRect(x, y + leading, width, height - 2 * leading)).faults;
  }

  const report = (name, faults) => Object.keys(faults).flatMap((fault) => (faults[fault] ? `${name} is ${fault}` : []));
  const hasText = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text && node.data.trim());
  const controls = [...root.querySelectorAll('[role="button"]')].filter(shows);
  const texts = [...root.querySelectorAll('*')].filter(hasText).filter(shows);
  return [
    ...controls.flatMap((control) => report(control.dataset.testid ?? control.ariaLabel, controlFaults(control))),
    ...texts.flatMap((element) => report(`"${element.textContent}"`, textFaults(element))),
  ];
}

/**
 * What is wrong with the controls and text that show `within` a locator: off screen or clipped, and for controls also
 * under `least` dp (unless they match the selector `mayBeSmall`), unlabelled, or covered at their centre.
 */
export const findLayoutFaults = (
  page,
  { within = page.locator('body'), least = SMALLEST_CONTROL, mayBeSmall = MAY_BE_SMALL } = {},
) => within.evaluate(findFaults, { least, mayBeSmall });
