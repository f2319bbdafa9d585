import {StyleSheet, View} from 'react-native';

import {Chip} from '@components/chip';
import {ColorDot} from '@components/color_dot';
import {InlineError} from '@components/inline_error';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';
import {sortByName} from '@utils/sort_by_name';

type Props = {selectedIds: string[]; error: string | undefined; onChange: (labelIds: string[]) => void};

const styles = StyleSheet.create({field: {gap: 8}, chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}});

export function LabelField({selectedIds, error, onChange}: Props) {
    const {translate} = useLocale();
    const labels = sortByName(useWorkspaceList('labels'), ({title}) => title);
    if (labels.length === 0) {
        return null;
    }
    return (
        <View style={styles.field}>
            <Text role='heading' size={13} weight='semibold' color='secondaryText'>
                {translate('conversation.labels')}
            </Text>
            {error ? <InlineError message={error} /> : null}
            <View style={styles.chips}>
                {labels.map(({id, title, color}) => {
                    const isSelected = selectedIds.includes(id);
                    return (
                        <Chip
                            key={id}
                            label={title}
                            leading={<ColorDot color={color} />}
                            isSelected={isSelected}
                            onPress={() =>
                                onChange(
                                    isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
                                )
                            }
                        />
                    );
                })}
            </View>
        </View>
    );
}
