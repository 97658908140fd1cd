/**
 * Emulates the phone's text size setting, which react-native-web ignores, on the text that is
 * mounted now. It respects allowFontScaling and maxFontSizeMultiplier.
 */
export async function setFontScale(page, fontScale) {
  await page.evaluate(async (scale) => {
    // A resize makes useWindowDimensions take a new object, which React reads in its next render.
    visualViewport.dispatchEvent(new Event('resize'));
    globalThis.tallyrod.Dimensions.get('window').fontScale = scale;
    await new Promise((resolve) => setTimeout(resolve, 300));

    function getTextProps(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName))
        fiber = fiber.return;
      return fiber?.memoizedProps ?? {};
    }

    document.getElementById('fontScale')?.remove();
    const elements = [...document.querySelectorAll('div[dir], h1, input, textarea')];
    const rules = elements.map((element, index) => {
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = getTextProps(element);
      const factor = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    if (scale === 1) return;
    const textContent = rules.join('\n');
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'fontScale', textContent }),
    );
  }, fontScale);
}
