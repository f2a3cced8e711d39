import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function ListGroup({ style, children }) {
    return (
        <Card style={[styles.group, style]}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { paddingVertical: spacing.xxs },
});
