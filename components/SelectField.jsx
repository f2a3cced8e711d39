import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { Field, fieldStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field whose `value`, a text, is chosen in a sheet that `onPress` opens. */
export function SelectField({ label, value, placeholder, icon: Icon, error, hint, disabled, onPress }) {
    return (
        <Field label={label} error={error} hint={hint}>
            <Touchable
                aria-label={`${label}: ${value || placeholder}`}
                disabled={disabled}
                onPress={onPress}
                style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
            >
                {Icon && <Icon size={sizes.icon} color={colors.textSecondary} />}
                <Text
                    color={value ? colors.text : colors.textSecondary}
                    numberOfLines={1}
                    style={styles.value}
                >
                    {value || placeholder}
                </Text>
                <ChevronDown size={sizes.icon} color={colors.textSecondary} />
            </Touchable>
        </Field>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, fontSize: 16 },
});
