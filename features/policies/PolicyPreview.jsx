import isEmpty from 'lodash/isEmpty';
import upperFirst from 'lodash/upperFirst';
import { useWatch } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../constants/theme';
import { usePreview } from '../../hooks/usePreview';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { joinNames } from '../../utils/joinNames';
import { formatCount } from '../../utils/numbers';
import { describeAction } from './policyDescriptions';
import { createPolicyRule, findRuleErrors } from './policyFormValues';

/** What saving the form would do: a conflict that prevents it, or the units that it changes and any warnings. */
export function PolicyPreview({ siteId, policyId }) {
    const rule = createPolicyRule(useWatch());
    const canPreview = rule.enabled && isEmpty(findRuleErrors(rule));
    const request = { body: { ...rule, site_id: siteId, id: policyId } };
    const { preview, error, body } = usePreview('/policies/preview', canPreview ? request : null);

    if (body?.type !== rule.type) {
        return null;
    }
    if (error) {
        return (
            <Notice
                tone="neutral"
                message="Couldn’t check which units this changes. You can still save it."
            />
        );
    }
    if (preview.conflict) {
        return <Notice tone="critical" message={preview.conflict} />;
    }
    return (
        <>
            {preview.changes.length > 0 && <UnitChanges changes={preview.changes} />}
            {preview.changes.length === 0 && rule.type !== 'schedule' && (
                <Notice tone="success" message="No unit needs to change right now." />
            )}
            {preview.warnings.map((warning) => (
                <Notice key={warning} tone="warning" message={warning} />
            ))}
        </>
    );
}

function UnitChanges({ changes }) {
    const temperatureUnit = useTemperatureUnit();
    const sheet = useSheet();
    const title = `Saving will change ${formatCount(changes.length, 'running unit')}`;
    const describeValues = (values) => upperFirst(describeAction(values, temperatureUnit));

    return (
        <>
            <Notice
                title={title}
                message={joinNames(changes.map((change) => change.unit_name))}
                action={<TextButton label="Show" onPress={sheet.open} />}
            />
            <BottomSheet {...sheet.props} title={title} subtitle="Within about a minute" scrollable={false}>
                <FlatList
                    data={changes}
                    keyExtractor={(change) => change.unit_id}
                    renderItem={({ item }) => (
                        <ListRow
                            title={item.unit_name}
                            value={`${describeValues(item.before)} → ${describeValues(item.after)}`}
                        />
                    )}
                    initialNumToRender={14}
                    ItemSeparatorComponent={Divider}
                    contentContainerStyle={styles.list}
                />
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: spacing.gutter },
});
