import {useMutation} from '@tanstack/react-query';

import {useFetchFileUri, type ShownAttachment} from '@queries/attachment_uris';
import {useServices} from '@services/services_context';

export function useShareAttachment() {
    const {media} = useServices();
    const fetchFileUri = useFetchFileUri();
    return useMutation({
        mutationFn: async (attachment: ShownAttachment) => media.shareFile(attachment, await fetchFileUri(attachment)),
    });
}
