import {randomUUID} from 'node:crypto';

import {createContact} from '@functions/contacts/create_contact';

import {getCallerContext, getRequiredValue, type SeedContext} from './seed_context';

type SeedContact = {
    name: string;
    phone: string;
    email?: string;
    company?: string;
    location?: string;
    labels?: string[];
};

export const CONTACTS: SeedContact[] = [
    {
        name: 'Noura Al-Salem',
        phone: '+966500000001',
        email: 'noura@salem.example',
        company: 'Salem Interiors',
        location: 'Riyadh',
        labels: ['VIP', 'Riyadh showroom'],
    },
    {
        name: 'Priya Nair',
        phone: '+971550000017',
        email: 'priya@saffrontable.example',
        company: 'Saffron Table Restaurants',
        location: 'Dubai',
        labels: ['Sales lead'],
    },
    {name: 'أحمد القحطاني', phone: '+966500000002', location: 'الرياض', labels: ['Riyadh showroom']},
    {name: 'Sara Khalil', phone: '+966500000004', email: 'sara@khalil.example', location: 'Jeddah'},
    {name: 'Yusuf Bakr', phone: '+201000000008', email: 'yusuf@bakr.example', location: 'Cairo'},
    {name: 'خالد العتيبي', phone: '+966500000009', company: 'مؤسسة العتيبي للمقاولات', location: 'الدمام'},
    {name: 'Hassan Jaber', phone: '+966500000010', location: 'Riyadh'},
    {name: 'منى الشهري', phone: '+966500000011', location: 'أبها'},
    {name: 'Elena Petrova', phone: '+966500000012', email: 'elena@petrova.example', location: 'Al Khobar'},
    {name: 'عبدالله الدوسري', phone: '+966500000013', location: 'الخرج'},
    {name: 'Rania Aboud', phone: '+966500000014', location: 'Riyadh', labels: ['VIP']},
    {name: 'فيصل المطيري', phone: '+966500000015', location: 'بريدة'},
    {name: 'Marco Bianchi', phone: '+966500000016', company: 'Olive Court Hotel', labels: ['Sales lead']},
    {name: 'هند الزهراني', phone: '+966500000018', location: 'جدة'},
    {name: 'Ibrahim Diallo', phone: '+966500000019', email: 'ibrahim@diallo.example'},
    {name: 'سلطان الغامدي', phone: '+966500000020', location: 'الطائف'},
    {name: 'Zainab Qureshi', phone: '+966500000021', company: 'Qureshi Design Studio', location: 'Riyadh'},
];

export async function seedContacts(context: SeedContext): Promise<void> {
    const callerContext = getCallerContext(context, 'layla', 0);
    await Promise.all(
        CONTACTS.map(({labels = [], ...details}) => {
            const labelIds = labels.map((title) => getRequiredValue(context.labelIds, title));
            const fields = {email: null, company: null, location: null, ...details, label_ids: labelIds};
            return createContact.handleRequest(callerContext, {contact_id: randomUUID(), fields});
        }),
    );
}
