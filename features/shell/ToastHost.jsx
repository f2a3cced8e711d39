import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { Toast } from '../../components/Toast';
import { spacing } from '../../constants/theme';

function renderToast({ message, data: { tone, onRetry }, onHide }) {
    function retryAction() {
        onHide();
        onRetry();
    }
    return <Toast message={message} tone={tone} onAction={onRetry && retryAction} onDismiss={onHide} />;
}

/** Toasts appear at the top, clear of the keyboard, the tab bar and a form's button. */
export function ToastHost({ children }) {
    const offsetTop = Math.max(useSafeAreaInsets().top, spacing.gutter);

    return (
        <ToastProvider placement="top" offsetTop={offsetTop} renderToast={renderToast}>
            {children}
        </ToastProvider>
    );
}
