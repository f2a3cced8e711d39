const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export function isLoopbackUrl(url) {
    return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}
