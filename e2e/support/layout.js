const { expect } = require('./fixtures');

/** Scrolls the element of `locator` to the top of its scroll view, or as far as the view goes. */
function scrollToElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Scrolls every vertical scroll view of `page` to its end. */
function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** Closes the open sheet through its backdrop. */
async function closeSheet(page) {
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

module.exports = { closeSheet, scrollToElement, scrollToEnd };
