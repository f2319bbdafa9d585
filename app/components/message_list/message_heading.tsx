import {StyleSheet, View} from 'react-native';

import {PrivateTag} from '../private_tag';
import {Text} from '../text';

type Props = {authorName: string; isNote: boolean};

const styles = StyleSheet.create({
    heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
    author: {flexShrink: 1},
});

export function MessageHeading({authorName, isNote}: Props) {
    return (
        <View style={styles.heading}>
            {isNote ? <PrivateTag /> : null}
            <Text
                size={12}
                weight='medium'
                color={isNote ? 'noteText' : 'link'}
                direction='content'
                numberOfLines={1}
                style={styles.author}
            >
                {authorName}
            </Text>
        </View>
    );
}
