import { colors } from '../constants/theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** Shows the first character of `name`, which is a person's name or e-mail address. */
export function Avatar({ name, size }) {
    const [initial = ''] = name.trim();
    return (
        <IconCircle size={size}>
            <Text variant={size > 48 ? 'metric' : 'subheading'} color={colors.accentText}>
                {initial.toUpperCase()}
            </Text>
        </IconCircle>
    );
}
