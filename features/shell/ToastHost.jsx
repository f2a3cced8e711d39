import { ToastProvider } from 'react-native-toast-notifications';

import { Toast } from '../../components/Toast';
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

/** Toasts appear below the header, clear of Back, the keyboard, the tab bar and a form's button. */
export function ToastHost({ children }) {
    const bannerHeight = useIsOffline() ? sizes.offlineBanner : 0;
    const offsetTop = useTopInset() + bannerHeight + sizes.header;

    return (
        <ToastProvider placement="top" offsetTop={offsetTop} renderToast={renderToast}>
            {children}
        </ToastProvider>
    );
}
