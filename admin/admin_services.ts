import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

export type AdminServices = {firestore: Firestore; auth: Auth};

export type Environment = Record<string, string | undefined>;
