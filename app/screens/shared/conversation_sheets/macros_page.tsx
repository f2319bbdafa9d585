import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import type {Macro} from '@domain/macro';
import {canRunMacro} from '@domain/permissions';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceListState} from '@queries/workspace_lists';
import {useCurrentAgent} from '@session/session_context';

import {EmptyListHint} from './page_hint';
import {SearchableOptions} from './searchable_options';
import {useDescribeMacroAction} from './use_describe_macro_action';

export function MacrosPage({onSelectMacro}: {onSelectMacro: (macro: Macro) => void}) {
    const locale = useLocale();
    const currentAgent = useCurrentAgent();
    const describeAction = useDescribeMacroAction();
    const macros = useWorkspaceListState('macros');

    if (!macros.data?.length) {
        return <EmptyListHint list={macros} emptyText={locale.translate('conversation.noMacros')} />;
    }

    function renderMacro(macro: Macro) {
        const isAllowed = canRunMacro(currentAgent, macro);
        const steps = joinDetails(macro.actions.map(describeAction), locale);
        return (
            <OptionRow
                key={macro.id}
                hasChevron
                icon={isAllowed ? 'lightning-bolt-outline' : 'lock-outline'}
                label={macro.name}
                description={isAllowed ? steps : locale.translate('conversation.supervisorsOnly')}
                onPress={() => onSelectMacro(macro)}
            />
        );
    }

    return (
        <SearchableOptions
            options={macros.data}
            getName={({name}) => name}
            placeholder={locale.translate('conversation.searchMacros')}
            renderOptions={(matches) => <RowGroup>{matches.map(renderMacro)}</RowGroup>}
        />
    );
}
