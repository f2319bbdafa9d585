export const SEED_ADDRESS = 'chat.darhome.example';
