import { colors } from '../../constants/theme';

const DURATION_MS = 10_000;

/** Draws a push like a phone's banner, outside the app's own tree. */
export function presentBrowserNotification({ title, body }, tap) {
    const banner = document.createElement('button');
    banner.setAttribute('aria-label', `Push: ${title}`);
    banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 12px 16px; border: 0;
        border-radius: 18px; background: ${colors.text}; color: ${colors.background}; font: 14px/1.4 system-ui;
        text-align: left; white-space: pre-line; cursor: pointer`;
    banner.append(Object.assign(document.createElement('strong'), { textContent: title }), `\n${body}`);
    banner.addEventListener('click', () => {
        banner.remove();
        tap();
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), DURATION_MS);
}
