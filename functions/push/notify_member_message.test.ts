import {createServerContext} from '@test/factories/server_context';
import {getDocuments, updateDocument} from '@test/factories/workspace';

import {notifyMemberMessage} from './notify_member_message';

it.each(['colleague', 'restricted'])('alerts a %s recipient, with the sender as subject', async (recipientName) => {
    const context = await createServerContext();
    const recipient = context[recipientName];

    await notifyMemberMessage(context, {from_id: context.agent.id, to_id: recipient.id, sequence: 1});

    expect(await getDocuments(context, 'alerts')).toMatchObject([
        {agent_id: recipient.id, kind: 'member_message', subject_id: context.agent.id},
    ]);
});

it('does not alert a deactivated recipient', async () => {
    const context = await createServerContext();
    await updateDocument(context, 'agents', context.colleague.id, {is_active: false});

    await notifyMemberMessage(context, {from_id: context.agent.id, to_id: context.colleague.id, sequence: 1});

    expect(await getDocuments(context, 'alerts')).toEqual([]);
});
