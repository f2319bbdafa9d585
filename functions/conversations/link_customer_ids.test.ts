import {buildContact} from '@test/factories/documents';
import {
    getConversation,
    getMessage,
    reportMessage,
    reportReceipt,
    sendAndDeliverReply,
} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {createDocument, getDocument, getDocuments} from '@test/factories/workspace';

const PHONE = '+966500000001';
const BY_NUMBER = {channel_id: 'whatsapp', external_customer_id: '966500000001'};
const BY_USER_ID = {channel_id: 'whatsapp', external_customer_id: 'SA.1001'};

let context;

beforeEach(async () => {
    context = await createServerContext();
});

function reportWithVisibleNumber() {
    return reportMessage(context, BY_NUMBER, {alternate_customer_id: 'SA.1001', customer_phone: PHONE});
}

function reportWithHiddenNumber() {
    return reportMessage(context, BY_USER_ID, {customer_phone: null});
}

it.each([
    ['hidden', reportWithVisibleNumber, reportWithHiddenNumber],
    ['visible', reportWithHiddenNumber, reportWithVisibleNumber],
])('keeps one conversation and one contact when the number becomes %s', async (_, reportFirst, reportSecond) => {
    await reportFirst();

    await reportSecond();

    expect(await getDocuments(context, 'conversations')).toMatchObject([{unread_count: 2, contact_phone: PHONE}]);
    expect(await getDocuments(context, 'contacts')).toMatchObject([{phone: PHONE}]);
});

it("applies a receipt that carries the customer's other id", async () => {
    const conversation = await getConversation(context, {id: await reportWithVisibleNumber()});
    const reply = await sendAndDeliverReply(context, conversation);

    await reportReceipt(context, BY_USER_ID, {delivery: 'read', client_id: reply.id});

    expect(await getMessage(context, reply)).toMatchObject({delivery: 'read'});
});

it('leaves a number that becomes visible with the contact that already has it', async () => {
    await createDocument(context, 'contacts', buildContact({phone: PHONE}));
    const conversation = await getConversation(context, {id: await reportWithHiddenNumber()});

    await reportWithVisibleNumber();

    expect(await getDocument(context, 'contacts', conversation.contact_id)).toMatchObject({phone: null});
});
