import {StyleSheet} from 'react-native';

import {GUTTER} from '@theme/dimensions';

import {Text} from './text';

type Props = {title: string; isAboveCard?: boolean};

const styles = StyleSheet.create({
    title: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8},
    aboveCard: {paddingHorizontal: 2 * GUTTER},
});

export function SectionTitle({title, isAboveCard}: Props) {
    return (
        <Text
            role='heading'
            size={13}
            weight='semibold'
            color='secondaryText'
            style={[styles.title, isAboveCard && styles.aboveCard]}
        >
            {title}
        </Text>
    );
}
