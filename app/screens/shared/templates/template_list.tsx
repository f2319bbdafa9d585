import {View} from 'react-native';

import {EmptyState, OfflineState} from '@components/empty_state';
import {Icon} from '@components/icon';
import {formatTemplateName} from '@components/message_list/template_name';
import {Skeleton, SkeletonBlock} from '@components/skeleton';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {LANGUAGES} from '@domain/agent';
import type {Template} from '@domain/workspace';
import type {Locale} from '@i18n/locale';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceListState} from '@queries/workspace_lists';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {sortByName} from '@utils/sort_by_name';

import {TemplateBody} from './template_body';

type Props = {channelId: string | null; onSelect: (template: Template) => void};

const SKELETON_CARD_KEYS = ['first', 'second', 'third'];
const SKELETON_CARD_HEIGHT = 96;

const useStyles = createStylesHook(({colors}) => ({
    list: {gap: 12, paddingHorizontal: GUTTER, paddingTop: 4},
    skeleton: {height: SKELETON_CARD_KEYS.length * (SKELETON_CARD_HEIGHT + 16)},
    card: {gap: 4, padding: 14, borderWidth: 1, borderRadius: RADII.card, borderColor: colors.divider},
    header: {flexDirection: 'row', alignItems: 'center', gap: 8},
    name: {flex: 1},
    language: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.tag, backgroundColor: colors.fill},
}));

/** WhatsApp's code can carry a region, as in `en_US`. */
function formatTemplateLanguage({language}: Template, {translate}: Locale): string {
    const appLanguage = LANGUAGES.find((code) => code === language.split('_')[0]);
    return appLanguage ? translate(`language.${appLanguage}`) : language;
}

export function TemplateList({channelId, onSelect}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    const {data, isOffline} = useWorkspaceListState('templates');

    if (!data) {
        return isOffline ? (
            <OfflineState />
        ) : (
            <View style={styles.skeleton}>
                <Skeleton>
                    <View style={styles.list}>
                        {SKELETON_CARD_KEYS.map((key) => (
                            <SkeletonBlock key={key} width='100%' height={SKELETON_CARD_HEIGHT} radius={RADII.card} />
                        ))}
                    </View>
                </Skeleton>
            </View>
        );
    }
    const channelTemplates = data.filter((template) => channelId === null || template.channel_id === channelId);
    const templates = sortByName(channelTemplates, ({name}) => name);
    if (templates.length === 0) {
        return (
            <EmptyState
                icon='text-box-outline'
                title={locale.translate('composer.noTemplates')}
                body={locale.translate('composer.noTemplatesBody')}
            />
        );
    }
    return (
        <View style={styles.list}>
            {templates.map((template) => (
                <Touchable
                    key={template.id}
                    feedback='highlight'
                    onPress={() => onSelect(template)}
                    style={styles.card}
                >
                    <View style={styles.header}>
                        <Text weight='semibold' color='title' direction='content' numberOfLines={1} style={styles.name}>
                            {formatTemplateName(template)}
                        </Text>
                        <View style={styles.language}>
                            <Text size={12} weight='medium' direction='content'>
                                {formatTemplateLanguage(template, locale)}
                            </Text>
                        </View>
                        <Icon name='chevron-right' size={20} color='outline' />
                    </View>
                    <TemplateBody
                        body={template.body}
                        variables={[]}
                        size={14}
                        color='secondaryText'
                        maxLineCount={3}
                    />
                </Touchable>
            ))}
        </View>
    );
}
