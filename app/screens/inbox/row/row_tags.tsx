import {StyleSheet, View} from 'react-native';

import {LabelTag} from '@components/label_tag';
import {STATUS_ICONS} from '@components/model_icons';
import type {Status} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';

import type {RowContent} from './row_content';
import {RowTag} from './row_tag';

type Props = {status: Status; content: RowContent};

const MAX_SHOWN_LABEL_COUNT = 3;

const styles = StyleSheet.create({tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 3}});

/** The third line of a row, present only when it has something to show. */
export function RowTags({status, content: {hasFailure, statusText, team, labels}}: Props) {
    const {translate} = useLocale();
    if (!hasFailure && !statusText && !team && labels.length === 0) {
        return null;
    }
    const hiddenLabelCount = labels.length - MAX_SHOWN_LABEL_COUNT;
    return (
        <View style={styles.tags}>
            {hasFailure ? <RowTag variant='error' icon='alert-circle' text={translate('inbox.messageFailed')} /> : null}
            {statusText ? <RowTag icon={STATUS_ICONS[status]} text={statusText} /> : null}
            {team ? <RowTag icon='account-multiple-outline' text={team.name} /> : null}
            {labels.slice(0, MAX_SHOWN_LABEL_COUNT).map((label) => (
                <LabelTag key={label.id} label={label} />
            ))}
            {hiddenLabelCount > 0 ? <RowTag text={`+${hiddenLabelCount}`} /> : null}
        </View>
    );
}
