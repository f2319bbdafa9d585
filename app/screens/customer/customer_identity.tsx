import {StyleSheet, View} from 'react-native';

import {Avatar} from '@components/avatar';
import {LabelTag} from '@components/label_tag';
import {Text} from '@components/text';
import type {Contact} from '@domain/contact';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';
import {GUTTER} from '@theme/dimensions';
import {isolateText} from '@utils/isolate_text';

export const PROFILE_AVATAR_SIZE = 72;

const styles = StyleSheet.create({
    identity: {alignItems: 'center', gap: 6, paddingHorizontal: GUTTER, paddingBottom: 14},
    labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6},
});

export function CustomerIdentity({contact}: {contact: Contact}) {
    const {direction} = useLocale();
    const workspaceLabels = useWorkspaceList('labels');
    const labels = contact.label_ids.flatMap((labelId) => workspaceLabels.find(({id}) => id === labelId) ?? []);
    return (
        <View style={styles.identity}>
            <Avatar name={contact.name} size={PROFILE_AVATAR_SIZE} />
            <Text selectable role='heading' size={20} weight='semibold' color='title' align='center'>
                {isolateText(contact.name, direction)}
            </Text>
            {labels.length > 0 ? (
                <View style={styles.labels}>
                    {labels.map((label) => (
                        <LabelTag key={label.id} label={label} />
                    ))}
                </View>
            ) : null}
        </View>
    );
}
