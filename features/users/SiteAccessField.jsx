import Building2 from 'lucide-react-native/icons/building-2';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { TextButton } from '../../components/TextButton';
import { useSheet } from '../../components/useSheet';
import { createSiteOptions } from '../sites/createSiteOptions';
import { useSites } from '../sites/useSites';
import { describeSiteAccess } from './memberDescriptions';

const MAX_LISTED_SITE_COUNT = 6;

function getHint({ isAdmin, sites, siteIds }) {
    if (isAdmin) {
        return 'Admins see every site, new ones included.';
    }
    if (sites?.length === 0) {
        return 'There are no sites yet. You can assign them later.';
    }
    if (siteIds.length === 0) {
        return 'They see nothing until you assign a site.';
    }
    const isListShown = siteIds.length > 1 && siteIds.length <= MAX_LISTED_SITE_COUNT;
    const listedSites = sites && isListShown ? sites.filter((site) => siteIds.includes(site.id)) : [];
    return listedSites.map((site) => site.name).join(', ');
}

export function SiteAccessField({ control }) {
    const { field } = useController({ control, name: 'site_ids' });
    const role = useWatch({ control, name: 'role' });
    const sites = useSites().data?.items;
    const sheet = useSheet();
    const isAdmin = role === 'admin';
    const allSiteIds = sites?.map((site) => site.id) ?? [];
    // A site can be deleted while the form is open.
    const siteIds = sites ? field.value.filter((id) => allSiteIds.includes(id)) : field.value;
    const canAssignAll = !isAdmin && allSiteIds.length > 1 && siteIds.length < allSiteIds.length;

    return (
        <View>
            <SelectField
                label="Sites"
                icon={Building2}
                value={describeSiteAccess({ role, site_ids: siteIds }, sites ?? [])}
                hint={getHint({ isAdmin, sites, siteIds })}
                disabled={isAdmin || allSiteIds.length === 0}
                onPress={sheet.open}
            />
            {canAssignAll && (
                <TextButton
                    label={`Assign all ${allSiteIds.length} sites`}
                    align="left"
                    onPress={() => field.onChange(allSiteIds)}
                />
            )}
            <OptionSheet
                {...sheet.props}
                multiple
                title="Sites"
                searchPlaceholder="Search sites"
                options={createSiteOptions(sites)}
                value={siteIds}
                onChange={field.onChange}
            />
        </View>
    );
}
