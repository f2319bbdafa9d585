import {addNote, applyChanges, HOUR, receiveMessage, sendReply, type ConversationScript} from '../script';

/** Open, and unassigned or assigned to an agent. */
export const TEAM_CONVERSATIONS: ConversationScript[] = [
    {
        customer: 'Hassan Jaber',
        channel: 'whatsapp',
        steps: [
            receiveMessage(8, 'Can you deliver to this address on Thursday?'),
            receiveMessage(7, '', {
                content: {
                    type: 'location',
                    latitude: 24.7743,
                    longitude: 46.6386,
                    name: 'Home',
                    address: 'Al Nakheel, Riyadh',
                },
            }),
        ],
    },
    {
        customer: 'منى الشهري',
        channel: 'whatsapp',
        steps: [receiveMessage(19, 'مساء الخير، كم سعر هذا الكرسي؟ وهل توصلون إلى أبها؟', {sample: 'armchair'})],
    },
    {
        customer: 'Tom Becker',
        channel: 'webchat',
        steps: [receiveMessage(42, 'Do you assemble beds on delivery, or is that extra?')],
    },
    {
        customer: 'لمى العنزي',
        channel: 'instagram',
        steps: [
            receiveMessage(2 * HOUR, 'نجهز مكتبًا جديدًا ونحتاج 12 طاولة عمل. عندكم أسعار للشركات؟'),
            applyChanges(110, 'layla', {type: 'add_label', value: 'Sales lead'}, {type: 'assign_team', value: 'Sales'}),
        ],
    },
    {
        customer: 'Grace Okafor',
        channel: 'messenger',
        steps: [receiveMessage(5 * HOUR, 'Is the showroom open on Friday morning?')],
    },
    {
        customer: 'Elena Petrova',
        channel: 'whatsapp',
        steps: [
            receiveMessage(55, 'I was charged twice for order 48190.'),
            sendReply(50, 'omar', 'I can see both payments, Elena. I am asking for the second one to be refunded.'),
            applyChanges(49, 'omar', {type: 'add_label', value: 'Billing'}, {type: 'set_priority', value: 'high'}),
            addNote(48, 'omar', '@Layla can you approve a refund of SAR 1,450?', ['layla']),
            receiveMessage(21, 'Thank you. How long will it take?'),
        ],
    },
    {
        customer: 'عبدالله الدوسري',
        channel: 'whatsapp',
        steps: [
            receiveMessage(80, 'رجل الطاولة بدأت تتخلخل بعد شهرين فقط', {sample: 'oak_table'}),
            sendReply(74, 'huda', 'نعتذر عن ذلك. الطاولة ضمن الضمان، ونرسل لك فنيًا دون رسوم. يناسبك يوم الثلاثاء؟'),
            applyChanges(73, 'huda', {type: 'add_label', value: 'ضمان'}, {type: 'set_priority', value: 'medium'}),
            receiveMessage(34, 'يناسبني، بعد العصر لو سمحتم'),
        ],
    },
    {
        customer: 'Marco Bianchi',
        channel: 'webchat',
        steps: [
            receiveMessage(6 * HOUR, 'We are refurbishing 24 hotel rooms. Do you have a trade catalogue?'),
            sendReply(6 * HOUR - 6, 'karim', 'We do. This armchair is the one that hotels order most.', 'armchair'),
            applyChanges(6 * HOUR - 7, 'karim', {type: 'add_label', value: 'Sales lead'}),
        ],
    },
    {
        customer: 'ريما السبيعي',
        channel: 'messenger',
        steps: [
            receiveMessage(4 * HOUR, 'كيف أنظف قماش الكنبة المخمل؟'),
            sendReply(4 * HOUR - 5, 'reem', 'بفرشاة ناعمة باتجاه الوبر، وللبقع قطعة قماش مبللة بماء فاتر دون فرك.'),
        ],
    },
    {
        customer: 'Oliver Grant',
        channel: 'instagram',
        steps: [
            receiveMessage(7 * HOUR, 'Does the green sofa fit through a 75 cm door?'),
            sendReply(7 * HOUR - 8, 'omar', 'Yes. The legs and arms come off, and the widest part is then 68 cm.'),
            applyChanges(7 * HOUR - 9, 'omar', {type: 'set_priority', value: 'low'}),
        ],
    },
    {
        customer: 'Aisha Malik',
        channel: 'webchat',
        steps: [
            receiveMessage(9 * HOUR, 'Can I pay for a dining set in instalments?'),
            sendReply(9 * HOUR - 3, 'james', 'Yes, in four payments with no interest on orders above SAR 2,000.'),
        ],
    },
];
