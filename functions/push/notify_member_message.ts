import type {MemberMessage} from '@domain/member_chat';

import {getCollection} from '../collections';
import type {WorkspaceContext} from '../services';
import {sendAlerts} from './send_alerts';

/** Safe to repeat. */
export async function notifyMemberMessage(context: WorkspaceContext, message: MemberMessage): Promise<void> {
    const recipient = (await getCollection(context, 'agents').doc(message.to_id).get()).data();
    if (recipient?.is_active) {
        await sendAlerts(context, {kind: 'member_message', subjectId: message.from_id, sequence: message.sequence}, [
            recipient,
        ]);
    }
}
