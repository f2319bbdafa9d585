import {Card} from '@components/row_group';
import {useShowError} from '@components/toast/toast_store';
import {LANGUAGES} from '@domain/agent';
import {useLocale} from '@i18n/locale_context';
import {APPEARANCES, usePreferences} from '@storage/preferences';

import {ChoiceRow} from './choice_row';

export function DisplayCard() {
    const {translate} = useLocale();
    const {language, appearance, updatePreferences} = usePreferences();
    const showError = useShowError();
    return (
        <Card>
            <ChoiceRow
                icon='translate'
                label={translate('settings.language')}
                values={LANGUAGES}
                selectedValue={language}
                getValueLabel={(value) => translate(`language.${value}`)}
                onSelect={(value) => void updatePreferences({language: value}).catch(showError)}
            />
            <ChoiceRow
                icon='theme-light-dark'
                label={translate('settings.appearance')}
                values={APPEARANCES}
                selectedValue={appearance}
                getValueLabel={(value) => translate(`settings.${value}`)}
                onSelect={(value) => void updatePreferences({appearance: value}).catch(showError)}
            />
        </Card>
    );
}
