import {StyleSheet, View} from 'react-native';

import {useSetAvailability} from '@actions/use_set_availability';
import {Avatar} from '@components/avatar';
import {Card} from '@components/row_group';
import {SegmentedControl} from '@components/segmented_control';
import {Text} from '@components/text';
import {AVAILABILITIES} from '@domain/agent';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent, useWorkspace} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';

const styles = StyleSheet.create({
    content: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 14},
    identity: {flexDirection: 'row', alignItems: 'center', gap: 12},
    texts: {flex: 1},
});

export function ProfileCard() {
    const locale = useLocale();
    const {translate} = locale;
    const agent = useCurrentAgent();
    const workspace = useWorkspace();
    const setAvailability = useSetAvailability();
    return (
        <Card>
            <View style={styles.content}>
                <View style={styles.identity}>
                    <Avatar name={agent.name} imageUrl={agent.avatar_url} availability={agent.availability} size={48} />
                    <View style={styles.texts}>
                        <Text size={17} weight='semibold' color='title' direction='content' numberOfLines={2}>
                            {agent.name}
                        </Text>
                        <Text size={14} color='secondaryText' numberOfLines={2}>
                            {joinDetails([translate(`role.${agent.role}`), workspace.name], locale)}
                        </Text>
                    </View>
                </View>
                <SegmentedControl
                    segments={AVAILABILITIES.map((value) => ({value, label: translate(`availability.${value}`)}))}
                    selectedValue={agent.availability}
                    onSelect={setAvailability}
                />
            </View>
        </Card>
    );
}
