import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { IconButton } from '../../components/IconButton';
import { usePermission } from '../../hooks/usePermission';

/** The header button of a unit, for the roles that may read its service parameters. */
export function ParametersButton({ unitId }) {
    const canRead = usePermission('parameter.read');
    return (
        canRead && (
            <IconButton
                icon={Wrench}
                label="Service parameters"
                onPress={() => router.push(`/units/${unitId}/parameters`)}
            />
        )
    );
}
