import { Notice } from '../../components/Notice';

export function UnitFaultNotice({ unit }) {
    if (!unit.error_code) {
        return null;
    }
    return <Notice tone="critical" title={`Fault ${unit.error_code}`} message="Reported by the unit." />;
}
