import type {ScreenProps} from '@app/routes';
import {Screen} from '@components/screen';
import {ListSkeleton} from '@components/skeleton';
import {TabHeader} from '@screens/shared/tab_header';

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>) {
    return (
        <Screen header={<TabHeader title={route.name} />}>
            <ListSkeleton />
        </Screen>
    );
}
