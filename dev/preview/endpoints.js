import { createInboxClient } from '../api/inboxClient.js';

export const API_URL = `${location.origin}/api`;

export const inbox = createInboxClient(`${location.origin}/inbox`);
