// These functions run in the page.

/** Returns the names of controls below 48 px, except days in a calendar or a chart. */
export function listSmallTargets() {
  const selector =
    '[role=button], [role=switch], [role=radio], [role=tab], [role=link], input, select';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[data-testid=dev-panel]'))
    .filter((element) => {
      const isGridColumn = element.closest('[data-testid=chart-plot], [data-testid=calendar-grid]');
      return element.offsetHeight < 48 || (element.offsetWidth < 48 && !isGridColumn);
    })
    .map((element) => element.ariaLabel);
}

/** Returns the texts that are wider than their element or extend past the side of the screen. */
export function listClippedTexts() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (element) =>
        element.checkVisibility() && getComputedStyle(element).textOverflow !== 'ellipsis',
    )
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 2 ||
        element.getBoundingClientRect().right > innerWidth,
    )
    .map((element) => element.value ?? element.textContent);
}
