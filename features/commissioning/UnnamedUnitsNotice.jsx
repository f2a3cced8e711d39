import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { usePermission } from '../../hooks/usePermission';
import { formatCount } from '../../utils/numbers';
import { isUnnamed } from './unitNames';

export function UnnamedUnitsNotice({ site }) {
    const canUpdate = usePermission('unit.update');
    const unnamedCount = site.units.filter(isUnnamed).length;
    if (!canUpdate || unnamedCount === 0) {
        return null;
    }
    return (
        <Notice
            icon={Tag}
            message={`${formatCount(unnamedCount, 'unit')} without a name`}
            action={<TextButton label="Name units" onPress={() => router.push(`/sites/${site.id}/units`)} />}
        />
    );
}
