import {usePlaceCall} from '@actions/use_place_call';
import {Avatar} from '@components/avatar';
import {HeaderBar} from '@components/header_bar';
import {IconButton} from '@components/icon_button';
import type {Agent} from '@domain/agent';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';

export function MemberHeader({member, onBack}: {member: Agent; onBack: () => void}) {
    const locale = useLocale();
    const {translate} = locale;
    const placeCall = usePlaceCall();
    const availability = member.is_active ? member.availability : undefined;
    const extension = member.is_active ? member.extension : null;
    const details = [
        translate(availability ? `availability.${availability}` : 'thread.deactivated'),
        extension && translate('common.extension', {extension}),
    ];
    return (
        <HeaderBar
            title={member.name}
            subtitle={joinDetails(details, locale)}
            onBack={onBack}
            leading={
                <Avatar
                    name={member.name}
                    imageUrl={member.avatar_url}
                    size={36}
                    availability={availability}
                    background='backdrop'
                />
            }
            actions={
                extension ? (
                    <IconButton
                        icon='phone-outline'
                        label={translate('calls.call')}
                        onPress={() => placeCall(extension)}
                    />
                ) : null
            }
        />
    );
}
