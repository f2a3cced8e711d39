import Building2 from 'lucide-react-native/icons/building-2';
import { useForm } from 'react-hook-form';
import { BackHeader } from '../../components/BackHeader';
import { FormScreen } from '../../components/connected/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useMutation } from '../../hooks/useMutation';
import { getDeviceTimeZone } from '../../utils/time';
import { DeleteSiteButton } from './DeleteSiteButton';
import { TimeZoneField } from './TimeZoneField';

const NAME_RULES = { validate: (name) => name.trim().length >= 2 || 'Enter a name of 2 to 60 characters.' };

function saveSite(api, siteId, { name, timezone, notes }) {
    const body = { name: name.trim(), timezone, notes: notes.trim() || null };
    return siteId
        ? api.PUT('/sites/{siteId}', { params: { path: { siteId } }, body })
        : api.POST('/sites', { body });
}

/** Edits `site`, or adds one when it is undefined. */
export function SiteFormScreen({ site, onSaved }) {
    const form = useForm({
        defaultValues: {
            name: site?.name ?? '',
            timezone: site?.timezone ?? getDeviceTimeZone(),
            notes: site?.notes ?? '',
        },
    });
    const discardGuard = useDiscardGuard(form.formState.isDirty);
    const save = useMutation((api, values) => saveSite(api, site?.id, values), {
        form,
        onSuccess: (savedSite) => {
            discardGuard.allowLeaving();
            onSaved(savedSite);
        },
    });

    return (
        <FormScreen
            header={
                <BackHeader
                    title={site ? 'Edit site' : 'Add site'}
                    subtitle={site?.name}
                    actions={
                        site && <DeleteSiteButton site={site} onBeforeLeave={discardGuard.allowLeaving} />
                    }
                />
            }
            mutation={save}
            submitLabel="Save site"
            onSubmit={form.handleSubmit(save.mutate)}
            discardGuard={discardGuard}
        >
            <FormTextField
                control={form.control}
                name="name"
                rules={NAME_RULES}
                label="Name"
                placeholder="Building or address"
                icon={Building2}
                autoCapitalize="words"
                maxLength={60}
            />
            <TimeZoneField control={form.control} name="timezone" />
            <FormTextField
                control={form.control}
                name="notes"
                label="Notes (optional)"
                placeholder="Access, contacts, where the plant room is"
                multiline
                maxLength={2000}
            />
        </FormScreen>
    );
}
