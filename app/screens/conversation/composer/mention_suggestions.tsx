import {Avatar} from '@components/avatar';
import {SuggestionList} from '@components/composer/suggestion_list';
import {OptionRow} from '@components/option_row';
import type {Agent} from '@domain/agent';
import {matchesSearchQuery} from '@domain/search_text';
import {useLocale} from '@i18n/locale_context';

type Props = {agents: Agent[]; query: string; onSelect: (text: string) => void};

export function MentionSuggestions({agents, query, onSelect}: Props) {
    const {translate} = useLocale();
    const emptyMessage =
        agents.length === 0
            ? translate('composer.noColleagues')
            : translate('composer.noMatchingColleague', {query: `@${query}`});
    return (
        <SuggestionList
            items={query === '' ? agents : agents.filter(({name}) => matchesSearchQuery(name, query))}
            renderItem={({name, avatar_url: imageUrl, availability}) => (
                <OptionRow
                    label={name}
                    value={translate(`availability.${availability}`)}
                    leading={<Avatar name={name} size={32} imageUrl={imageUrl} availability={availability} />}
                    onPress={() => onSelect(`@${name}`)}
                />
            )}
            emptyIcon='account-search-outline'
            emptyMessage={emptyMessage}
        />
    );
}
