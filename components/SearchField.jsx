import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { fieldStyles, INPUT_APPEARANCE } from './Field';
import { IconButton } from './IconButton';

export function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
    return (
        <View style={[fieldStyles.box, styles.box, style]}>
            <Search size={sizes.icon} color={colors.textSecondary} />
            <TextInput
                {...INPUT_APPEARANCE}
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={100}
                style={fieldStyles.input}
                {...inputProps}
            />
            {value ? (
                <IconButton
                    icon={X}
                    label="Clear search"
                    onPress={() => onChangeText('')}
                    style={fieldStyles.trailingButton}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { minHeight: 48 },
});
