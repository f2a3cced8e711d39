import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { ListGroup } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { playSelectionHaptic } from '../../utils/haptics';
import { ROLE_LABELS } from '../organisations/roleLabels';
import { ROLE_OPTIONS } from './roleOptions';

/** With `isLocked`, only the selected role is enabled. */
export function RoleField({ control, isLocked = false }) {
    const { field } = useController({ control, name: 'role' });

    function selectRole(role) {
        playSelectionHaptic();
        field.onChange(role);
    }

    return (
        <Field label="Role">
            <View role="radiogroup" aria-label="Role">
                <ListGroup>
                    {Object.entries(ROLE_OPTIONS).map(([role, { icon, description }]) => (
                        <OptionRow
                            key={role}
                            icon={icon}
                            title={ROLE_LABELS[role]}
                            subtitle={description}
                            isSelected={role === field.value}
                            disabled={isLocked && role !== field.value}
                            onPress={() => selectRole(role)}
                        />
                    ))}
                </ListGroup>
            </View>
        </Field>
    );
}
