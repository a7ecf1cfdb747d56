/** Scrolls every vertical scroll view of `page` to its end. */
function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

module.exports = { scrollToEnd };
