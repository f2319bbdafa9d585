import {
    addNote,
    applyChanges,
    DAY,
    HOUR,
    markRead,
    receiveMessage,
    sendReply,
    type ConversationScript,
} from '../script';

/** Open and assigned to Layla. */
export const SUPERVISOR_CONVERSATIONS: ConversationScript[] = [
    {
        customer: 'Noura Al-Salem',
        channel: 'whatsapp',
        steps: [
            receiveMessage(5 * DAY, 'Hello, is the Waha table lamp available in green?'),
            sendReply(5 * DAY - 3, 'layla', 'It is, Noura. I have added one to your account as order 48213.'),
            applyChanges(
                5 * DAY - 4,
                'layla',
                {type: 'assign_team', value: 'Support'},
                {type: 'assign_agent', value: 'layla'},
            ),
            addNote(5 * DAY - 5, 'layla', '@Omar please keep an eye on this delivery.', ['omar']),
            applyChanges(
                5 * DAY - 6,
                'layla',
                {type: 'add_label', value: 'Returns'},
                {type: 'add_label', value: 'VIP'},
            ),
            receiveMessage(17, 'Hi, my lamp from order 48213 came today'),
            sendReply(16, 'layla', 'Good morning Noura! Is everything all right with it?'),
            applyChanges(15, 'omar', {type: 'set_priority', value: 'urgent'}),
            addNote(14, 'omar', '@Layla second order this month. Replace it free of charge.', ['layla']),
            receiveMessage(12, '', {sample: 'cracked_lamp'}),
            receiveMessage(11, '', {sample: 'voice_note'}),
            receiveMessage(3, 'It arrived like this. Can you replace it?'),
        ],
    },
    {
        customer: 'أحمد القحطاني',
        channel: 'whatsapp',
        steps: [
            receiveMessage(26, 'السلام عليكم، شفت طقم الكنب الأخضر في المعرض أمس'),
            sendReply(22, 'layla', 'وعليكم السلام أستاذ أحمد، تقصد طقم «واحة» هذا؟', 'green_sofa'),
            receiveMessage(4, 'هل يتوفر الطقم باللون الأبيض؟'),
        ],
    },
    {
        customer: 'Daniel Moreau',
        channel: 'instagram',
        steps: [
            receiveMessage(30, '', {sample: 'oak_table'}),
            receiveMessage(29, 'Is the oak table back in stock?'),
            applyChanges(28, 'layla', {type: 'assign_agent', value: 'layla'}),
            markRead(28, 'layla'),
        ],
    },
    {
        customer: 'Sara Khalil',
        channel: 'messenger',
        steps: [
            receiveMessage(95, 'The wardrobe came without the door hinges.'),
            sendReply(90, 'layla', 'I am sorry, Sara. How many are missing?'),
            applyChanges(89, 'layla', {type: 'set_priority', value: 'high'}),
            receiveMessage(71, '', {sample: 'voice_note'}),
        ],
    },
    {
        customer: 'Priya Nair',
        channel: 'webchat',
        steps: [
            receiveMessage(
                3 * HOUR,
                'We open a second restaurant in March and need 40 dining chairs. Could you send a quote?',
            ),
            sendReply(3 * HOUR - 4, 'layla', 'Congratulations! Would you like them in oak or walnut?'),
            applyChanges(3 * HOUR - 5, 'layla', {type: 'add_label', value: 'Sales lead'}),
            receiveMessage(2 * HOUR, 'Oak, please, with delivery and assembly.'),
            sendReply(97, 'layla', '', 'quote'),
            sendReply(96, 'layla', 'Your quote for 40 chairs is attached'),
        ],
    },
    {
        customer: 'Yusuf Bakr',
        channel: 'whatsapp',
        steps: [
            receiveMessage(DAY + 2 * HOUR, 'My bookcase was due this morning and nobody has called.'),
            sendReply(DAY + 110, 'layla', 'Sorry for the wait, Yusuf. I am checking with the courier now.'),
            addNote(DAY, 'layla', 'Waiting for the courier to confirm'),
        ],
    },
    {
        customer: 'Mia Chen',
        channel: 'instagram',
        steps: [
            receiveMessage(3 * DAY + 20, 'The code WELCOME10 is refused at checkout.'),
            sendReply(
                3 * DAY + 12,
                'layla',
                'It applies to full-price items only. Try it without the sale cushion in your basket.',
            ),
            receiveMessage(3 * DAY, 'Thanks, that worked!'),
            sendReply(3 * DAY - 2, 'layla', 'Glad to hear it. Enjoy the rug!'),
        ],
    },
    {
        customer: 'مريم الحربي',
        channel: 'instagram',
        steps: [
            receiveMessage(3 * DAY + 5 * HOUR, 'متى يوصل طلبي رقم 48077؟'),
            sendReply(3 * DAY + 290, 'layla', 'المندوب في الطريق إليك، ويصل خلال ساعتين بإذن الله.'),
            receiveMessage(3 * DAY + 2 * HOUR, 'شكرًا لكم، تم الاستلام'),
            markRead(3 * DAY + HOUR, 'layla'),
        ],
    },
    {
        customer: 'خالد العتيبي',
        channel: 'whatsapp',
        steps: [
            receiveMessage(4 * DAY, 'أحتاج فاتورة ضريبية للطلب'),
            applyChanges(
                4 * DAY - 9,
                'layla',
                {type: 'assign_agent', value: 'layla'},
                {type: 'add_label', value: 'Billing'},
            ),
            markRead(4 * DAY - 9, 'layla'),
        ],
    },
];
