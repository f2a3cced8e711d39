import { ToastProvider } from 'react-native-toast-notifications';

import { Toast } from '../../components/Toast';
import { useFloatingBarOffset } from '../../components/useBottomInset';
import { useTopInset } from '../../components/useTopInset';
import { sizes } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';

function renderToast({ message, data: { tone, onRetry }, onHide }) {
    function retryAction() {
        onHide();
        onRetry();
    }
    return <Toast message={message} tone={tone} onAction={onRetry && retryAction} onDismiss={onHide} />;
}

/** A toast appears above the tab bar or a form's button, or below the header while the keyboard is open. */
export function ToastHost({ children }) {
    const bannerHeight = useIsOffline() ? sizes.offlineBanner : 0;
    const offsetTop = useTopInset() + bannerHeight + sizes.header;
    const offsetBottom = useFloatingBarOffset() + sizes.primaryTab;

    return (
        <ToastProvider offsetTop={offsetTop} offsetBottom={offsetBottom} renderToast={renderToast}>
            {children}
        </ToastProvider>
    );
}
