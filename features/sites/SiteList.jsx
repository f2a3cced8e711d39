import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import { NoResultsState } from '../../components/NoResultsState';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { matchesSearch } from '../../utils/search';
import { UnitRow } from '../units/UnitRow';
import { SiteCard } from './SiteCard';
import { sortSitesBySeverity } from './siteSummaries';
import { SiteTotals } from './SiteTotals';
import { MAX_QUERY_LENGTH, useUnitSearch } from './useUnitSearch';

function createItems({ sites, query, units }) {
    const sitesById = keyBy(sites, 'id');
    const siteItems = sortSitesBySeverity(sites)
        .filter((site) => matchesSearch(query, site.name))
        .map((site) => ({ type: 'site', key: site.id, site }));
    const unitItems = units.map((unit) => ({
        type: 'unit',
        key: unit.id,
        location: [sitesById[unit.site_id]?.name, unit.zone].filter(Boolean).join(' · '),
    }));
    return unitItems.length > 0 ? [...siteItems, { type: 'label', key: 'units' }, ...unitItems] : siteItems;
}

function renderItem({ item }) {
    switch (item.type) {
        case 'site':
            return <SiteCard site={item.site} />;
        case 'unit':
            return <UnitRow unitId={item.key} location={item.location} />;
        default:
            return <SectionLabel>Units</SectionLabel>;
    }
}

/** The site cards, and below them the units that match the search. */
export function SiteList({ sites, refreshing, onRefresh }) {
    const [query, setQuery] = useState('');
    const { units, isSearching, isUnavailable } = useUnitSearch(query);

    return (
        <ScreenList
            data={createItems({ sites, query, units })}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            refreshing={refreshing}
            onRefresh={onRefresh}
            ListHeaderComponent={
                <>
                    <SiteTotals sites={sites} />
                    <SearchField
                        value={query}
                        onChangeText={setQuery}
                        placeholder="Search sites and units"
                        maxLength={MAX_QUERY_LENGTH}
                    />
                    {isUnavailable && (
                        <Notice tone="neutral" message="Only site names can be searched right now." />
                    )}
                </>
            }
            ListEmptyComponent={
                isSearching ? <SkeletonList rowCount={2} /> : <NoResultsState query={query} />
            }
        />
    );
}
