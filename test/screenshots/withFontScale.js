// Text outside this range (tab and shortcut labels, large figures) is fixed, or is laid out from
// the font scale that the platform reports.
const SCALED_FONT_SIZES = { min: 12, max: 24 };

function scaleTextElements({ fontScale, min, max }) {
  const selector = ':is([dir], span, input, textarea):not([data-testid="fitted-text"])';
  return [...document.querySelectorAll(selector)]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, size: parseFloat(fontSize), height: parseFloat(lineHeight) };
    })
    .filter(
      ({ fontFamily, size }) => fontFamily.includes('Montserrat') && size >= min && size <= max,
    )
    .map(({ element, size, height }) => {
      const lineHeight = height ? `${height * fontScale}px` : 'normal';
      // An animation overrides inline styles without changing the ones that React manages.
      return element.animate({ fontSize: `${size * fontScale}px`, lineHeight }, { fill: 'both' });
    });
}

/**
 * Runs `callback` while the page's text is multiplied by `fontScale`. This approximates a phone's
 * text size setting: the browser still reports a font scale of 1 to the app.
 */
export async function withFontScale(page, fontScale, callback) {
  const animations = await page.evaluateHandle(scaleTextElements, {
    fontScale,
    ...SCALED_FONT_SIZES,
  });
  await callback();
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
