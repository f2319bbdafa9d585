import type {ComponentProps, ReactNode} from 'react';

import {Avatar} from '@components/avatar';
import {IconCircle} from '@components/icon_circle';
import {OptionRow} from '@components/option_row';
import type {Agent} from '@domain/agent';
import type {Team} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';

import {SearchableOptions} from './searchable_options';

export type AssigneeMatches = {colleagues: Agent[]; teams: Team[]; hasQuery: boolean};

type Props = {options: (Agent | Team)[]; renderMatches: (matches: AssigneeMatches) => ReactNode};

type RowProps = Partial<ComponentProps<typeof OptionRow>>;

export const ASSIGNEE_AVATAR_SIZE = 32;

/** One search over colleagues and teams. */
export function AssigneeOptions({options, renderMatches}: Props) {
    const {translate} = useLocale();
    return (
        <SearchableOptions
            options={options}
            getName={({name}) => name}
            placeholder={translate('conversation.searchAssignees')}
            renderOptions={(matches, hasQuery) =>
                renderMatches({
                    colleagues: matches.filter((option) => 'role' in option),
                    teams: matches.filter((option) => 'member_ids' in option),
                    hasQuery,
                })
            }
        />
    );
}

export function AgentOptionRow({agent, ...props}: {agent: Agent} & RowProps) {
    const {name, avatar_url: imageUrl, availability} = agent;
    const avatar = <Avatar name={name} imageUrl={imageUrl} availability={availability} size={ASSIGNEE_AVATAR_SIZE} />;
    return <OptionRow leading={avatar} label={name} {...props} />;
}

export function TeamOptionRow({team, ...props}: {team: Team} & RowProps) {
    const icon = <IconCircle icon='account-group-outline' size={ASSIGNEE_AVATAR_SIZE} />;
    return <OptionRow leading={icon} label={team.name} {...props} />;
}
