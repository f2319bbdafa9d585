import {
    applyChanges,
    DAY,
    HOUR,
    markRead,
    receiveMessage,
    resolveConversation,
    sendReply,
    type ConversationScript,
} from '../script';

/** Pending, snoozed or resolved. */
export const INACTIVE_CONVERSATIONS: ConversationScript[] = [
    {
        customer: 'Rania Aboud',
        channel: 'whatsapp',
        steps: [
            receiveMessage(5 * HOUR, 'I would like to return the mirror. It is too large for the hallway.'),
            sendReply(5 * HOUR - 4, 'layla', 'Of course, Rania. Which day suits you for the collection?'),
            applyChanges(
                5 * HOUR - 5,
                'layla',
                {type: 'add_label', value: 'Returns'},
                {type: 'set_status', value: 'pending'},
            ),
        ],
    },
    {
        customer: 'نايف الشمري',
        channel: 'messenger',
        steps: [
            receiveMessage(8 * HOUR, 'أبغى أغير عنوان التوصيل'),
            sendReply(8 * HOUR - 6, 'omar', 'أبشر، أرسل لي رقم الطلب والعنوان الجديد.'),
            applyChanges(8 * HOUR - 7, 'omar', {type: 'set_status', value: 'pending'}),
        ],
    },
    {
        customer: 'فيصل المطيري',
        channel: 'whatsapp',
        steps: [
            receiveMessage(6 * HOUR, 'أنا مسافر اليوم، ممكن نأجل التوصيل؟'),
            sendReply(6 * HOUR - 3, 'layla', 'بالتأكيد. أتواصل معك غدًا لتحديد موعد جديد.'),
            applyChanges(
                6 * HOUR - 4,
                'layla',
                {type: 'add_label', value: 'Delivery'},
                {type: 'snooze', value: 18 * HOUR},
            ),
        ],
    },
    {
        customer: 'Noura Al-Salem',
        channel: 'instagram',
        steps: [
            receiveMessage(8 * DAY + 15, 'Could I see the green sofa in the showroom this week?'),
            sendReply(8 * DAY + 9, 'layla', 'Yes! I have booked you in for Sunday at 17:00.'),
            receiveMessage(8 * DAY, 'Perfect, see you on Sunday'),
            markRead(8 * DAY - 2, 'layla'),
            resolveConversation(8 * DAY - 2, 'layla'),
        ],
    },
    {
        customer: 'هند الزهراني',
        channel: 'whatsapp',
        steps: [
            receiveMessage(2 * DAY, 'هل عندكم فرع في جدة؟'),
            sendReply(2 * DAY - 4, 'huda', 'معرضنا في الرياض فقط، ونوصل إلى جدة خلال ثلاثة أيام.'),
            resolveConversation(2 * DAY - 30, 'huda'),
        ],
    },
    {
        customer: 'Ibrahim Diallo',
        channel: 'whatsapp',
        steps: [
            receiveMessage(6 * DAY, 'One of the four chairs has a scratch on the seat.'),
            sendReply(6 * DAY - 5, 'omar', 'Sorry about that, Ibrahim. A replacement ships today.'),
            applyChanges(6 * DAY - 6, 'omar', {type: 'add_label', value: 'Returns'}),
            receiveMessage(4 * DAY, 'The new chair is here. Thank you for the quick help.'),
            sendReply(4 * DAY - 3, 'omar', 'Thank you for choosing Dar Home!'),
            resolveConversation(4 * DAY - 4, 'omar'),
        ],
    },
    {
        customer: 'سلطان الغامدي',
        channel: 'whatsapp',
        steps: [
            receiveMessage(12 * DAY, 'ما مقاسات سرير «سكينة»؟'),
            sendReply(12 * DAY - 7, 'reem', 'متوفر بمقاسين: 160×200 و180×200 سم.'),
            resolveConversation(11 * DAY, 'reem'),
        ],
    },
    {
        customer: 'Sara Khalil',
        channel: 'webchat',
        steps: [
            receiveMessage(20 * DAY, 'Does the three-door wardrobe come with a mirror?'),
            sendReply(20 * DAY - 2, 'fatima', 'It does, on the middle door.'),
            resolveConversation(20 * DAY - 20, 'fatima'),
        ],
    },
    {
        customer: 'Lucas Silva',
        channel: 'messenger',
        steps: [
            receiveMessage(15 * DAY, 'Do you sell gift cards?'),
            sendReply(15 * DAY - 11, 'karim', 'We do, from SAR 100, online and in the showroom.'),
            resolveConversation(14 * DAY, 'karim'),
        ],
    },
];
