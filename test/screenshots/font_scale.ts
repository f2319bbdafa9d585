/**
 * Scales the preview's text as a phone's large-text setting does. The DOM has no trace of a text's `allowFontScaling`
 * and `maxFontSizeMultiplier`, so they are read from the props of the React components that rendered it.
 */
export function emulateFontScale(page, fontScale) {
    return page.addInitScript(`{
        const getScale = (element) => {
            let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
            for (; fiber; fiber = fiber.return) {
                const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
                if (allowFontScaling === false || maxFontSizeMultiplier) {
                    return allowFontScaling === false ? 1 : Math.min(${fontScale}, maxFontSizeMultiplier);
                }
            }
            return ${fontScale};
        };
        const scaleNewTexts = () => {
            for (const element of document.querySelectorAll('[style*=font-size]:not([data-scaled])')) {
                const scale = element.closest('#status_bar, [data-testid="preview.keyboard"]') ? 1 : getScale(element);
                element.dataset.scaled = '';
                for (const name of ['fontSize', 'lineHeight'].filter((name) => element.style[name])) {
                    element.style[name] = Number.parseFloat(element.style[name]) * scale + 'px';
                }
            }
        };
        new MutationObserver(scaleNewTexts).observe(document, {childList: true, subtree: true});
    }`);
}
