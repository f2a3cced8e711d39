export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

// Sheets and toasts are animated from JavaScript, so the page has no signal for their end.
const ANIMATION_DURATION_MS = 500;

/** `scrollTo` is a locator to bring into view at each size. The page is left at the usual size. */
export async function captureScreenshots(page, pathPrefix, { scrollTo } = {}) {
    await page.mouse.move(0, 0);
    for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await page.screenshot({ path: `${pathPrefix}-${viewport.width}.png` });
    }
    await page.setViewportSize(PHONE_VIEWPORT);
}
