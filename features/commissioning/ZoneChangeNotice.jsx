import { Notice } from '../../components/Notice';
import { usePreview } from '../../hooks/usePreview';
import { joinNames } from '../../utils/joinNames';

/** Says what giving `units` the zone `text` does to the policies and thresholds that target their zones. */
export function ZoneChangeNotice({ site, units, text }) {
    const zone = text.trim();
    const isLeavingZone = units.some((unit) => unit.zone && unit.zone !== zone);
    const request = {
        params: { path: { siteId: site.id } },
        body: { unit_ids: units.map((unit) => unit.id), zone },
    };
    const { preview, error, body } = usePreview(
        '/sites/{siteId}/zones/preview',
        isLeavingZone ? request : null,
    );

    if (error) {
        return (
            <Notice
                tone="neutral"
                message="Couldn’t check which policies this affects. You can still save it."
            />
        );
    }
    if (preview?.renamed_zone) {
        return (
            <Notice
                message={`This renames “${preview.renamed_zone}”, which keeps its policies and thresholds.`}
            />
        );
    }
    if (!preview?.exited_rule_names.length) {
        return null;
    }
    const cause = body.zone === '' ? 'Removing the zone' : 'This move';
    const subject = units.length === 1 ? 'the unit' : 'units';
    const names = joinNames(preview.exited_rule_names.map((name) => `“${name}”`));
    return <Notice tone="warning" message={`${cause} takes ${subject} out of ${names}.`} />;
}
