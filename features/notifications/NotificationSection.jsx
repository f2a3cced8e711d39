import { ResourcePlaceholder } from '../../components/connected/ResourcePlaceholder';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { EmailSettings } from './EmailSettings';
import { PushSettings } from './PushSettings';
import { TestNotificationButton } from './TestNotificationButton';
import { useNotificationSettings } from './useNotificationSettings';

export function NotificationSection() {
    const resource = useNotificationSettings();

    if (!resource.data) {
        return (
            <>
                <SectionLabel>Notifications</SectionLabel>
                <ResourcePlaceholder
                    resource={resource}
                    skeleton={<SkeletonList rowCount={2} rowHeight={160} />}
                    compact
                />
            </>
        );
    }
    return (
        <>
            <SectionLabel>Push notifications</SectionLabel>
            <PushSettings isAvailable={resource.data.push_available} />
            <SectionLabel>E-mail notifications</SectionLabel>
            <EmailSettings settings={resource.data} />
            <TestNotificationButton />
        </>
    );
}
